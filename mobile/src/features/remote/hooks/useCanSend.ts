import { useMemberSelector } from '@/services/store';

/** False while the server is sure not to take what the member writes. */
export function useCanSend(): boolean {
  return useMemberSelector(
    ({ session }) => session.online && !session.expired && !session.profile.suspended,
  );
}
