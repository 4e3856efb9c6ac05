import { useNavigation } from '@react-navigation/native';
import { choice, optionalText } from '@sunpatch/rules/input/fields';
import { MOST_CHARACTERS } from '@sunpatch/rules/limits';
import { REPORT_CATEGORIES } from '@sunpatch/rules/moderation/reports';
import type { ReportTarget } from '@sunpatch/rules/moderation/reports';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import type { InferType } from 'yup';

import { Callout } from '@/components/common/Callout';
import { Copy } from '@/components/common/Copy';
import { OfflineCallout } from '@/components/common/OfflineCallout';
import { ChipField } from '@/components/form/ChipField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Sheet } from '@/components/modal/Sheet';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useToast } from '@/hooks/useToast';
import { useIsOnline } from '@/services/session/hooks';
import { useDraft } from '@/services/storage/useDraft';

import { safetyApi } from '../services/safetyApi';

type Props = ReportTarget & { onClose: () => void };

const answersSchema = object({
  category: choice(REPORT_CATEGORIES),
  details: optionalText(MOST_CHARACTERS.reportReason),
});

function ReportForm({ onClose, onHelp, ...target }: Props & { onHelp: () => void }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const online = useIsOnline();
  const [fileReport] = safetyApi.useFileReportMutation();
  const form = useCheckedForm(answersSchema, { details: '' });
  const draft = useDraft(form, `report/${target.targetId}`);
  const { control } = form;
  const isUrgent = useWatch({ control, name: 'category' }) === 'safety';

  async function send({ category, details }: InferType<typeof answersSchema>): Promise<void> {
    const reason = details ?? t(`safety.report.category.${category}`);
    await fileReport({ ...target, category, reason }).unwrap();
    draft.forget();
    onClose();
    toast(t('safety.report.sent'));
  }

  return (
    <>
      <Copy variant="quiet">
        {t('safety.report.private')}
        {target.targetType === 'message' && ` ${t('safety.report.messageContext')}`}
      </Copy>
      <ChipField
        control={control}
        name="category"
        label={t('safety.report.question')}
        options={REPORT_CATEGORIES.map((value) => ({
          value,
          label: t(`safety.report.category.${value}`),
        }))}
      />
      {isUrgent && (
        <Callout
          glyph="call-outline"
          message={t('safety.report.urgent')}
          action={{ label: t('common.getHelp'), onPress: onHelp }}
        />
      )}
      <TextField
        control={control}
        name="details"
        label={t('safety.report.details')}
        most={MOST_CHARACTERS.reportReason}
        lines={2}
      />
      {!online && <OfflineCallout message={t('safety.report.offline')} />}
      <SubmitButton form={form} label={t('safety.report.send')} disabled={!online} onSave={send} />
    </>
  );
}

/** Open for as long as it is rendered. */
export function ReportSheet({ targetType, targetId, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openHelp(): void {
    onClose();
    navigation.navigate('Help', { topic: 'grief' });
  }

  return (
    <Sheet title={t(`safety.report.title.${targetType}`)} onClose={onClose}>
      <ReportForm targetType={targetType} targetId={targetId} onClose={onClose} onHelp={openHelp} />
    </Sheet>
  );
}
