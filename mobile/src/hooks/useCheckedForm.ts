import { checkInput } from '@sunpatch/rules/input/check';
import { get, set, useForm } from 'react-hook-form';
import type {
  DefaultValues,
  FieldErrors,
  FieldValues,
  Path,
  Resolver,
  UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';

import { refusalOf } from '@/utils/refusalOf';

export type CheckedForm<Values extends FieldValues> = UseFormReturn<Values>;

function resolverFor(schema: AnyObjectSchema): Resolver {
  return (typed) => {
    const checked = checkInput(schema, typed);
    if (checked.ok) return { values: checked.value, errors: {} };
    const errors: FieldErrors = {};
    for (const [path, message] of Object.entries(checked.fields))
      set(errors, path, { type: 'rule', message });
    return { values: {}, errors };
  };
}

/** A form judged by the schema that the server enforces. */
export function useCheckedForm<S extends AnyObjectSchema>(
  schema: S,
  defaultValues: DefaultValues<InferType<S>>,
): CheckedForm<InferType<S>> {
  return useForm<InferType<S>>({ defaultValues, resolver: resolverFor(schema) });
}

/**
 * Hands clean values to `save`. If it throws, the reason shows beside its field or in the form's
 * footer, and everything typed stays.
 */
export function submitForm<Values extends FieldValues>(
  form: CheckedForm<Values>,
  save: (values: Values) => unknown,
): Promise<void> {
  return form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      const { message, details } = refusalOf(error);
      const own = Object.entries(details.fields ?? {}).filter(
        ([path]) => get(values, path) !== undefined,
      );
      if (own.length === 0) form.setError('root', { message });
      for (const [path, problem] of own) form.setError(path as Path<Values>, { message: problem });
    }
  })();
}
