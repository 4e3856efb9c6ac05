import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/hooks/useToast';
import { useDevice } from '@/services/device/DeviceServices';
import type { LocalReminder, ReceivedPush } from '@/services/push/PushGateway';

import { useOpenLink } from './useOpenLink';

const JUST_NOW_MS = 120_000;

const wasJustNow = (time = 0): boolean => time <= Date.now() && time > Date.now() - JUST_NOW_MS;

/** Opens a tapped reminder, and speaks up for one that falls due in the open app with no notification. */
export function useArrivals(coming: LocalReminder[]): void {
  const { t } = useTranslation();
  const { push } = useDevice();
  const toast = useToast();
  const open = useOpenLink();
  const awaited = useRef(coming);
  const notifiedAt = useRef(new Map<string, number>());

  const receive = useEffectEvent(({ link, tapped }: ReceivedPush) => {
    notifiedAt.current.set(link, Date.now());
    if (tapped) open(link);
  });
  useEffect(() => push?.onReceive((received) => receive(received)), [push]);

  const announce = useEffectEvent(({ title, link }: LocalReminder) =>
    toast(title, { label: t('reminders.open'), onPress: () => open(link) }),
  );
  useEffect(() => {
    const unheard = awaited.current.find(
      ({ id, at, link }) =>
        wasJustNow(Date.parse(at)) &&
        !wasJustNow(notifiedAt.current.get(link)) &&
        !coming.some((each) => each.id === id),
    );
    awaited.current = coming;
    if (unheard) announce(unheard);
  }, [coming]);
}
