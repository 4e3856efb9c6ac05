import { CODE_MINUTES, codeAnswerSchema } from '@sunpatch/rules/accounts/signIn';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Inline } from '@/components/layout/Stack';
import { submitForm, useCheckedForm } from '@/hooks/useCheckedForm';
import { useToast } from '@/hooks/useToast';

import { useCodeCalls } from '../hooks/useCodeCalls';
import type { CodeAnswer } from '../hooks/useCodeCalls';

type Props = Omit<CodeAnswer, 'code'> & { onChangeEmail?: () => void };

export function CodeStep({ email, previous, onChangeEmail }: Props): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { sendCode, signIn } = useCodeCalls();
  const form = useCheckedForm(codeAnswerSchema, { email, previous, code: '' });

  async function resend(): Promise<void> {
    await sendCode(email);
    form.reset();
    toast(t('signIn.resent'));
  }

  return (
    <>
      <TextField
        control={form.control}
        name="code"
        label={t('signIn.code')}
        hint={t('signIn.codeHint', { email, minutes: CODE_MINUTES })}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submitForm(form, signIn)}
      />
      <SubmitButton besideFields form={form} onSave={signIn} label={t('signIn.verify')} />
      <Inline wrap>
        <ActionButton variant="link" grow label={t('signIn.resend')} onPress={resend} />
        {onChangeEmail && (
          <ActionButton
            variant="link"
            grow
            label={t('signIn.changeEmail')}
            onPress={onChangeEmail}
          />
        )}
      </Inline>
    </>
  );
}
