import type { ComponentProps, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { submitForm } from '@/hooks/useCheckedForm';
import type { CheckedForm } from '@/hooks/useCheckedForm';

import { Problem } from './FieldFrame';

type Props<Values extends FieldValues> = Partial<
  Pick<ComponentProps<typeof ActionButton>, 'label' | 'disabled' | 'variant'>
> & {
  form: CheckedForm<Values>;
  onSave: (values: Values) => unknown;
  /** True where the fields are right above the button, so their errors need no pointer. */
  besideFields?: boolean;
};

/** A form's main button, with the reason above it when saving fails. */
export function SubmitButton<Values extends FieldValues>({
  form,
  onSave,
  label,
  besideFields,
  ...button
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  const pointsAtFields = !besideFields && Object.keys(errors).length > 0;
  return (
    <>
      <Problem
        message={errors.root?.message ?? (pointsAtFields ? t('common.checkFields') : null)}
      />
      <ActionButton
        {...button}
        label={label ?? t('common.save')}
        onPress={() => submitForm(form, onSave)}
      />
    </>
  );
}
