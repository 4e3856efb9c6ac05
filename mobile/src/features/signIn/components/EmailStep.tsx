import { codeRequestSchema } from '@sunpatch/rules/accounts/signIn';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { submitForm, useCheckedForm } from '@/hooks/useCheckedForm';

import { useCodeCalls } from '../hooks/useCodeCalls';

type Props = { email: string; onSent: (email: string) => void };

export function EmailStep({ email, onSent }: Props): ReactNode {
  const { t } = useTranslation();
  const { sendCode } = useCodeCalls();
  const form = useCheckedForm(codeRequestSchema, { email });

  async function send(values: { email: string }): Promise<void> {
    await sendCode(values.email);
    onSent(values.email);
  }

  return (
    <>
      <TextField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        hint={t('signIn.emailHint')}
        placeholder={t('signIn.emailExample')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm(form, send)}
      />
      <SubmitButton
        besideFields
        form={form}
        onSave={send}
        label={t(form.formState.errors.root ? 'common.tryAgain' : 'signIn.sendCode')}
      />
    </>
  );
}
