import { careKinds } from '@sunpatch/rules/care/kinds';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { NumberField } from '@/components/form/NumberField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Sheet } from '@/components/modal/Sheet';
import type { HeldPet } from '@/features/pets';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useSync } from '@/sync';

import { useBreathingLimit } from '../hooks/useBreathingLimit';

function LimitForm({ petId, onDone }: { petId: string; onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const sync = useSync();
  const limit = useBreathingLimit(petId);
  const form = useCheckedForm(careKinds.breathingLimit.content, { rate: limit });

  return (
    <>
      <NumberField
        control={form.control}
        name="rate"
        label={t('measures.breathing.rate')}
        hint={t('measures.breathing.limitHint')}
      />
      <SubmitButton
        besideFields
        form={form}
        onSave={({ rate }) => sync.save('breathingLimit', { petId, rate }).then(onDone)}
      />
      {limit !== undefined && (
        <ActionButton
          variant="dangerLink"
          label={t('measures.breathing.removeLimit')}
          onPress={() => sync.remove('breathingLimit', { petId }).then(onDone)}
        />
      )}
    </>
  );
}

/** The rate above which the vet asked to hear. The owner can set it. */
export function BreathingLimit({ pet }: { pet: HeldPet }): ReactNode {
  const { t } = useTranslation();
  const rate = useBreathingLimit(pet.id);
  const [editing, setEditing] = useState(false);
  const close = (): void => setEditing(false);

  return (
    <Card>
      <ListRow
        glyph="flag-outline"
        title={t('measures.breathing.limit')}
        detail={rate ? t('measures.breathing.amount', { rate }) : t('measures.breathing.noLimit')}
        onPress={pet.isOwn && pet.status === 'living' ? () => setEditing(true) : undefined}
      />
      {editing && (
        <Sheet title={t('measures.breathing.limit')} onClose={close}>
          <LimitForm petId={pet.id} onDone={close} />
        </Sheet>
      )}
    </Card>
  );
}
