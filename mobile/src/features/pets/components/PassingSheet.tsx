import { assertPassingDate } from '@sunpatch/rules/pets/lifespan';
import { passingKind } from '@sunpatch/rules/pets/kinds';
import type { ContentOf } from '@sunpatch/rules/sync/kinds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/common/Copy';
import { MomentField } from '@/components/form/MomentField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Sheet } from '@/components/modal/Sheet';
import { CarersHearLater } from '@/features/circle';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useToday } from '@/hooks/useClock';
import { useSync } from '@/sync';

import type { HeldPet } from '../selectors';

type Props = { pet: HeldPet; onSaved: () => void; onClose: () => void };

/** Sets `passedOn` for a living pet, or edits it for a remembered pet. */
export function PassingSheet({ pet, onSaved, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const sync = useSync();
  const today = useToday();
  const form = useCheckedForm(passingKind.content, { passedOn: pet.passedOn ?? today });
  const { name, birthDate } = pet;
  const isLiving = pet.status === 'living';

  async function savePassing({ passedOn }: ContentOf<'passing'>): Promise<void> {
    assertPassingDate({ birthDate, passedOn }, today);
    await sync.save('passing', { petId: pet.id, passedOn });
    onSaved();
  }

  return (
    <Sheet title={t(isLiving ? 'passing.sheetTitle' : 'passing.changeDate')} onClose={onClose}>
      {isLiving && <Copy>{t('passing.sheetBody', { name })}</Copy>}
      <MomentField
        control={form.control}
        name="passedOn"
        mode="day"
        latest={today}
        label={t('passing.dateLabel')}
      />
      {isLiving && <CarersHearLater petId={pet.id} />}
      <SubmitButton
        besideFields
        form={form}
        label={isLiving ? t('passing.confirm', { name }) : undefined}
        onSave={savePassing}
      />
    </Sheet>
  );
}
