import { decisionKinds, MOST_JOTTED } from '@sunpatch/rules/decisions/kinds';
import { thresholdOf } from '@sunpatch/rules/decisions/signs';
import type { ContentOf } from '@sunpatch/rules/sync/kinds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { DraftCallout } from '@/components/form/DraftCallout';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Page } from '@/components/layout/Page';
import { useConfirmDelete } from '@/components/modal/useConfirmDelete';
import { PetGone, usePet } from '@/features/pets';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useDevice } from '@/services/device/DeviceServices';
import { useDraft } from '@/services/storage/useDraft';
import { useSync } from '@/sync';
import type { StackProps } from '@/types/routes';

import { ThresholdFields } from '../components/ThresholdFields';
import { useJottings } from '../hooks/useJottings';

export function SignEditorScreen({ route, navigation }: StackProps<'SignEditor'>): ReactNode {
  const { t } = useTranslation();
  const { petId, signId } = route.params;
  const { newId } = useDevice();
  const confirmDelete = useConfirmDelete();
  const sync = useSync();
  const sign = useJottings('sign', petId).find(({ id }) => id === signId);
  const form = useCheckedForm(decisionKinds.sign.content, {
    text: sign?.text ?? '',
    watches: sign?.watches ?? null,
    days: sign?.days ?? 3,
    within: sign?.within ?? 7,
  });
  const draft = useDraft(form, `sign/${signId ?? petId}`, sign?.rev);
  if (!usePet(petId)) return <PetGone />;

  function leave(): void {
    draft.forget();
    navigation.goBack();
  }

  async function save(values: ContentOf<'sign'>): Promise<void> {
    const record = { petId, id: signId ?? newId(), text: values.text, ...thresholdOf(values) };
    await sync.save('sign', record, { basedOn: draft.basedOn });
    leave();
  }

  async function deleteSign(id: string): Promise<void> {
    const isConfirmed = await confirmDelete({
      title: t('signs.deleteTitle'),
      body: t('signs.deleteBody'),
    });
    if (!isConfirmed) return;
    await sync.remove('sign', { petId, id });
    await sync.remove('signNotice', { petId, signId: id });
    leave();
  }

  return (
    <Page title={t('signs.title')} footer={<SubmitButton form={form} onSave={save} />}>
      <DraftCallout draft={draft} />
      <TextField
        control={form.control}
        name="text"
        label={t('signs.words')}
        placeholder={t('signs.example')}
        most={MOST_JOTTED.sign}
        lines={3}
      />
      <ThresholdFields control={form.control} />
      {sign && (
        <ActionButton
          variant="dangerLink"
          label={t('signs.delete')}
          onPress={() => deleteSign(sign.id)}
        />
      )}
    </Page>
  );
}
