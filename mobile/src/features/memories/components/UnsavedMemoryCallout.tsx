import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common/Callout';
import { DRAFT_PREFIX } from '@/services/storage/useDraft';
import { selectKept } from '@/services/storage/useKept';
import { useMemberSelector } from '@/services/store';

import { getMemoryDraftName } from '../hooks/useMemoryForm';

/** Links to the draft of a new memory, such as one left by a failed upload. */
export function UnsavedMemoryCallout({ petId }: { petId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draftKey = DRAFT_PREFIX + getMemoryDraftName(petId);
  const hasDraft = useMemberSelector((state) => selectKept(state, draftKey) !== undefined);
  if (!hasDraft) return null;

  return (
    <Callout
      glyph="create-outline"
      message={t('memories.unsaved')}
      action={{
        label: t('memories.finishUnsaved'),
        onPress: () => navigation.navigate('MemoryEditor', { petId }),
      }}
    />
  );
}
