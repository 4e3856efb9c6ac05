import { useTranslation } from 'react-i18next';

import { useConfirmDelete } from '@/components/modal/useConfirmDelete';
import { useSync } from '@/sync';

import type { Memory } from '../services/timelineRows';

/** Returns a function that deletes `memory` after confirmation. It resolves to false if cancelled. */
export function useDeleteMemory(): (memory: Memory) => Promise<boolean> {
  const { t } = useTranslation();
  const confirmDelete = useConfirmDelete();
  const sync = useSync();
  return async (memory) => {
    const isConfirmed = await confirmDelete({
      title: t('memories.deleteTitle'),
      body: t(`memories.deleteBody.${memory.kind}`),
      cancelLabel: t('memories.deleteCancel'),
    });
    if (isConfirmed) await sync.remove('memory', memory);
    return isConfirmed;
  };
}
