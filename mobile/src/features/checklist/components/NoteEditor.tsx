import { useNavigation } from '@react-navigation/native';
import { MOST_CHARACTERS } from '@sunpatch/rules/limits';
import { planKinds } from '@sunpatch/rules/plan/kinds';
import { checklistPinId } from '@sunpatch/rules/plan/pins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { PendingTag } from '@/components/common/PendingTag';
import { DraftCallout } from '@/components/form/DraftCallout';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Page } from '@/components/layout/Page';
import { Inline } from '@/components/layout/Stack';
import { usePinAction } from '@/features/pins';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useDraft } from '@/services/storage/useDraft';
import { useSync } from '@/sync';

import { getNoteDraftName } from '../draftName';
import type { ChecklistEntry } from '../hooks/useChecklist';
import { EntryTick } from './EntryTick';
import { RelatedLinks } from './RelatedLinks';

const noteSchema = planKinds.checklistProgress.content.pick(['note']);

type Props = { entry: ChecklistEntry; title: string };

export function NoteEditor({ entry, title }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sync = useSync();
  const { section, text, why, progress } = entry;
  const progressKey = { petId: entry.petId, itemId: entry.id };
  const pinAction = usePinAction('checklist_item', checklistPinId(progressKey));
  const form = useCheckedForm(noteSchema, { note: progress?.note ?? '' });
  const draft = useDraft(form, getNoteDraftName(progressKey), progress?.rev);

  async function saveNote({ note }: { note?: string | null }): Promise<void> {
    await sync.save(
      'checklistProgress',
      { ...progressKey, done: progress?.done ?? false, note },
      { basedOn: draft.basedOn },
    );
    draft.forget();
    navigation.goBack();
  }

  return (
    <Page
      title={title}
      actions={[pinAction]}
      footer={<SubmitButton form={form} onSave={saveNote} />}
    >
      <Card tone="blue">
        <Copy variant="small">{t(`checklist.sections.${section}`)}</Copy>
        <Copy variant="title" role="heading">
          {text}
        </Copy>
        <Copy>{why}</Copy>
        <Inline wrap gap="tight">
          <EntryTick entry={entry} label={t('common.done')} />
          <Copy variant="strong" fill>
            {t('common.done')}
          </Copy>
          <PendingTag of={progress} />
        </Inline>
      </Card>
      <DraftCallout draft={draft} />
      <TextField
        control={form.control}
        name="note"
        label={t('checklist.note')}
        hint={t('checklist.noteHint')}
        lines={6}
        most={MOST_CHARACTERS.checklistNote}
      />
      <RelatedLinks entry={entry} />
    </Page>
  );
}
