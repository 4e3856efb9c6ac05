import { decisionKinds, MOST_JOTTED } from '@sunpatch/rules/decisions/kinds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { DraftCallout } from '@/components/form/DraftCallout';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Sheet } from '@/components/modal/Sheet';
import { useConfirmDelete } from '@/components/modal/useConfirmDelete';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useDevice } from '@/services/device/DeviceServices';
import { useDraft } from '@/services/storage/useDraft';
import { useSync } from '@/sync';
import type { Saved } from '@/sync';

const SCHEMAS = {
  favourite: decisionKinds.favourite.content,
  vetQuestion: decisionKinds.vetQuestion.content.pick(['text']),
};

type Props = {
  kind: keyof typeof SCHEMAS;
  petId: string;
  /** Omitted to create a record. */
  record?: Saved<'favourite'> | Saved<'vetQuestion'>;
  onClose: () => void;
};

function TextRecordForm({ kind, petId, record, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { newId } = useDevice();
  const confirmDelete = useConfirmDelete();
  const sync = useSync();
  const form = useCheckedForm(SCHEMAS[kind], { text: record?.text ?? '' });
  const draft = useDraft(form, `${kind}/${record?.id ?? petId}`, record?.rev);

  async function saveRecord({ text }: { text: string }): Promise<void> {
    const values = { petId, id: newId(), asked: false, ...record, text };
    await sync.save(kind, values, { basedOn: draft.basedOn });
    draft.forget();
    onClose();
  }

  async function deleteRecord(id: string): Promise<void> {
    onClose();
    const isConfirmed = await confirmDelete({
      title: t(`jotting.${kind}.deleteTitle`),
      body: t(`jotting.${kind}.deleteBody`),
    });
    if (!isConfirmed) return;
    const marks = kind === 'favourite' ? await sync.read('favouriteMark', { petId }) : [];
    await sync.remove(kind, { petId, id });
    draft.forget();
    for (const mark of marks.filter(({ favouriteId }) => favouriteId === id)) {
      await sync.remove('favouriteMark', mark);
    }
  }

  return (
    <>
      <DraftCallout draft={draft} />
      <TextField
        control={form.control}
        name="text"
        label={t(`jotting.${kind}.label`)}
        placeholder={t(`jotting.${kind}.example`)}
        most={MOST_JOTTED[kind]}
        lines={kind === 'favourite' ? 1 : 3}
      />
      <SubmitButton besideFields form={form} onSave={saveRecord} />
      {record && (
        <ActionButton
          variant="dangerLink"
          label={t('common.delete')}
          onPress={() => deleteRecord(record.id)}
        />
      )}
    </>
  );
}

/** Creates, edits or deletes a `favourite` or `vetQuestion` record. */
export function TextRecordSheet(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t(`jotting.${props.kind}.title`)} onClose={props.onClose}>
      <TextRecordForm {...props} />
    </Sheet>
  );
}
