import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/modal/Confirm';
import { useSync } from '@/sync';

import type { Memory } from '../services/timelineRows';

/** Returns a function that deletes `memory` after confirmation. It resolves to false if cancelled. */
export function useDeleteMemory(): (memory: Memory) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const sync = useSync();
  return async (memory) => {
    const isConfirmed = await confirm({
      title: t('memories.deleteTitle'),
      body: t(`memories.deleteBody.${memory.kind}`),
      confirmLabel: t('common.delete'),
      cancelLabel: t('memories.deleteCancel'),
      destructive: true,
    });
    if (isConfirmed) await sync.remove('memory', memory);
    return isConfirmed;
  };
}
