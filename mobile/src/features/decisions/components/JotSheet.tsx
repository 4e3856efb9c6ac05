import { decisionKinds, MOST_JOTTED } from '@sunpatch/rules/decisions/kinds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { DraftCallout } from '@/components/form/DraftCallout';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { useConfirm } from '@/components/modal/Confirm';
import { Sheet } from '@/components/modal/Sheet';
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
  /** Left out for a new one. */
  jotting?: Saved<'favourite'> | Saved<'vetQuestion'>;
  onClose: () => void;
};

function JotForm({ kind, petId, jotting, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { newId } = useDevice();
  const confirm = useConfirm();
  const sync = useSync();
  const form = useCheckedForm(SCHEMAS[kind], { text: jotting?.text ?? '' });
  const draft = useDraft(form, `${kind}/${jotting?.id ?? petId}`, jotting?.rev);

  async function save({ text }: { text: string }): Promise<void> {
    const record = { petId, id: newId(), asked: false, ...jotting, text };
    await sync.save(kind, record, { basedOn: draft.basedOn });
    draft.forget();
    onClose();
  }

  async function remove(id: string): Promise<void> {
    onClose();
    const agreed = await confirm({
      title: t(`jotting.${kind}.deleteTitle`),
      body: t(`jotting.${kind}.deleteBody`),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!agreed) return;
    const marks = kind === 'favourite' ? await sync.read('favouriteMark', { petId }) : [];
    await sync.remove(kind, { petId, id });
    draft.forget();
    for (const mark of marks) if (mark.favouriteId === id) await sync.remove('favouriteMark', mark);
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
      <SubmitButton besideFields form={form} onSave={save} />
      {jotting && (
        <ActionButton
          variant="dangerLink"
          label={t('common.delete')}
          onPress={() => remove(jotting.id)}
        />
      )}
    </>
  );
}

/** Writes, rewrites or deletes a favourite thing or a question. */
export function JotSheet(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t(`jotting.${props.kind}.title`)} onClose={props.onClose}>
      <JotForm {...props} />
    </Sheet>
  );
}
