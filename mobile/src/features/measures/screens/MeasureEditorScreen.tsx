import type { MeasureKind } from '@sunpatch/rules/care/kinds';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common/Callout';
import { Page } from '@/components/layout/Page';
import { PetGone, usePet } from '@/features/pets';
import { useMemberSelector } from '@/services/store';
import { selectRecord } from '@/sync';
import type { StackProps } from '@/types/routes';

import { BreathingEditor } from '../components/BreathingEditor';
import { SymptomEditor } from '../components/SymptomEditor';
import { WeightEditor } from '../components/WeightEditor';
import type { EditorProps } from '../hooks/useMeasureForm';

const EDITORS = { weight: WeightEditor, breathing: BreathingEditor, symptom: SymptomEditor };

export function MeasureEditorScreen({ route }: StackProps<'MeasureEditor'>): ReactNode {
  const { t } = useTranslation();
  const { petId, kind, entry: key } = route.params;
  const pet = usePet(petId);
  const entry = useMemberSelector((state) => key && selectRecord(state, kind, { petId, ...key }));
  if (!pet) return <PetGone />;
  const Editor = EDITORS[kind] as ComponentType<EditorProps<MeasureKind>>;

  if (pet.status === 'living') return <Editor pet={pet} entry={entry} />;
  return (
    <Page title={t('measures.title')}>
      <Callout
        tone="remembered"
        glyph="leaf"
        message={t('assessment.closed', { name: pet.name })}
      />
    </Page>
  );
}
