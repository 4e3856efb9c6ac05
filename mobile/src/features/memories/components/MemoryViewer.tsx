import { dayOfMemory } from '@sunpatch/rules/life/timeline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { HeaderAction } from '@/components/layout/PageHeader';
import { useAuthorName } from '@/features/circle';
import { PhotoViewer } from '@/features/photos';
import { useFormats } from '@/hooks/useFormats';

import { useDeleteMemory } from '../hooks/useDeleteMemory';
import type { Memory, TimelineRow } from '../services/timelineRows';

type Props = {
  rows: TimelineRow[];
  initialMemory: Memory;
  onEdit: (memory: Memory) => void;
  onClose: () => void;
};

/** Pages through every photo in `rows`, starting at `initialMemory`. */
export function MemoryViewer({ rows, initialMemory, onEdit, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const getAuthorName = useAuthorName(initialMemory.petId);
  const deleteMemory = useDeleteMemory();
  const photoMemories = rows.flatMap(({ memories }) => memories).filter(({ photoKey }) => photoKey);

  function describeMemory(memory: Memory): { caption: string | null; detail: string } {
    const name = getAuthorName(memory.authorId);
    const day = formats.day(dayOfMemory(memory), 'full');
    const detail = name === null ? day : `${day} · ${t('circle.addedBy', { name })}`;
    return { caption: memory.caption, detail };
  }

  function handleEdit(memory: Memory): void {
    onClose();
    onEdit(memory);
  }

  async function handleDelete(memory: Memory): Promise<void> {
    const wasDeleted = await deleteMemory(memory);
    if (wasDeleted) onClose();
  }

  function getActions(memory: Memory): HeaderAction[] {
    return [
      { glyph: 'create-outline', label: t('memories.edit'), onPress: () => handleEdit(memory) },
      { glyph: 'trash-outline', label: t('memories.delete'), onPress: () => handleDelete(memory) },
    ];
  }

  if (photoMemories.length === 0) return null;
  return (
    <PhotoViewer
      photoKeys={photoMemories.map(({ photoKey }) => photoKey!)}
      initialIndex={photoMemories.findIndex(({ id }) => id === initialMemory.id)}
      getDescription={(index) => describeMemory(photoMemories[index]!)}
      getActions={(index) => getActions(photoMemories[index]!)}
      onClose={onClose}
    />
  );
}
