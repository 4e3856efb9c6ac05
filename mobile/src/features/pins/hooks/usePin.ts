import type { PinTarget } from '@sunpatch/rules/plan/pins';
import { useTranslation } from 'react-i18next';

import type { HeaderAction } from '@/components/layout/PageHeader';
import { useToast } from '@/hooks/useToast';
import { useRecord, useSync } from '@/sync';

type Pin = { pinned: boolean; toggle: () => Promise<void> };

export function usePin(targetType: PinTarget, targetId: string): Pin {
  const sync = useSync();
  const key = { targetType, targetId };
  const pinned = useRecord('pin', key).record !== undefined;
  return { pinned, toggle: () => (pinned ? sync.remove('pin', key) : sync.save('pin', key)) };
}

/** A pin for a page's header. It says what it did, since its icon changes so little. */
export function usePinAction(targetType: PinTarget, targetId: string): HeaderAction {
  const { t } = useTranslation();
  const toast = useToast();
  const { pinned, toggle } = usePin(targetType, targetId);
  return {
    glyph: pinned ? 'pin' : 'pin-outline',
    label: t(pinned ? 'pins.unpin' : 'pins.pin'),
    async onPress() {
      await toggle();
      toast(t(pinned ? 'pins.unpinned' : 'pins.pinned'));
    },
  };
}
