import { useDevice } from '@/services/device/DeviceServices';
import { keepValue, selectKept } from '@/services/storage/useKept';
import { useMemberStore } from '@/services/store';

type Attempt = { id: string; content: string };
type SendOnce = <Reply>(content: unknown, send: (id: string) => Promise<Reply>) => Promise<Reply>;

/**
 * Gives a request its id. The same content keeps its id until it succeeds, through a restart too,
 * so a lost reply makes nothing twice. Changed content gets a new one, so it is never dropped.
 */
export function useSendOnce(name: string): SendOnce {
  const { newId } = useDevice();
  const store = useMemberStore();
  const key = `attempt/${name}`;

  return async (value, send) => {
    const content = JSON.stringify(value);
    const last = selectKept<Attempt>(store.getState(), key);
    const attempt = last?.content === content ? last : { id: newId(), content };
    await store.dispatch(keepValue(key, attempt));
    const reply = await send(attempt.id);
    void store.dispatch(keepValue(key, undefined));
    return reply;
  };
}
