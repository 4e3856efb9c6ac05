import { reschedule } from '@sunpatch/rules/care/medicines';
import type { Medicine } from '@sunpatch/rules/care/medicines';
import { isRunning } from '@sunpatch/rules/care/schedule';
import type { Day } from '@sunpatch/rules/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { useConfirmDelete } from '@/components/modal/useConfirmDelete';
import { useToast } from '@/hooks/useToast';
import { useSync } from '@/sync';

type Props = { medicine: Medicine; today: Day; onEnded: () => void };

/** The two ways to end a medicine: stopping it from now, or deleting it. */
export function EndMedicine({ medicine, today, onEnded }: Props): ReactNode {
  const { t } = useTranslation();
  const sync = useSync();
  const confirmDelete = useConfirmDelete();
  const toast = useToast();
  const words = { medicine: medicine.name };

  async function stop(): Promise<void> {
    const schedule = { ...medicine.schedule, endsOn: today, stopped: true };
    await sync.save('medicine', { ...medicine, ...reschedule(medicine, schedule, today) });
    toast(t('medicines.stopped', words), {
      label: t('common.undo'),
      onPress: () => sync.save('medicine', medicine),
    });
    onEnded();
  }

  async function deleteMedicine(): Promise<void> {
    const isConfirmed = await confirmDelete({
      title: t('medicines.deleteTitle', words),
      body: t('medicines.deleteBody'),
    });
    if (!isConfirmed) return;
    await sync.remove('medicine', medicine);
    onEnded();
  }

  return (
    <>
      {isRunning(medicine.schedule, today) && (
        <ActionButton variant="outline" label={t('medicines.stop')} onPress={stop} />
      )}
      <ActionButton variant="dangerLink" label={t('medicines.delete')} onPress={deleteMedicine} />
    </>
  );
}
