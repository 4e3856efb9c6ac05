import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { HeldPet } from '@/features/pets';

import { useMeasureHistory } from '../hooks/useMeasureHistory';
import { HistoryList } from './HistoryList';

export function SymptomHistory({ pet }: { pet: HeldPet }): ReactNode {
  const { t } = useTranslation();
  return (
    <HistoryList
      pet={pet}
      history={useMeasureHistory(pet, 'symptom')}
      wordsOf={({ symptom, note }) => ({ title: t(`symptoms.${symptom}`), note })}
    />
  );
}
