import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';

import { ChoiceChip } from '@/components/common/ChoiceChip';
import type { Option } from '@/components/common/Segments';
import { Inline } from '@/components/layout/Stack';

import { FieldFrame } from './FieldFrame';
import type { Bound, FieldWords } from './FieldFrame';

type Props = FieldWords & { options: readonly Option<string | number | null>[] };

/** A multiple choice if the field's value is an array, and otherwise a single choice. */
export function ChipField<Values extends FieldValues>({
  control,
  name,
  options,
  ...words
}: Bound<Values> & Props): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const isMultiple = Array.isArray(field.value);
  const selectedValues: unknown[] = isMultiple ? field.value : [field.value];

  /** Adds or removes `value`. The result keeps the order of `options`. */
  function toggleValue(value: unknown): void {
    const nextValues = new Set(selectedValues);
    if (nextValues.has(value)) nextValues.delete(value);
    else nextValues.add(value);
    field.onChange(
      options.filter((option) => nextValues.has(option.value)).map((option) => option.value),
    );
  }

  return (
    <FieldFrame {...words} error={fieldState.error?.message}>
      <Inline wrap role={isMultiple ? 'group' : 'radiogroup'} aria-label={words.label}>
        {options.map(({ value, label }) => (
          <ChoiceChip
            key={String(value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={label}
            chosen={selectedValues.includes(value)}
            onPress={() => (isMultiple ? toggleValue(value) : field.onChange(value))}
          />
        ))}
      </Inline>
    </FieldFrame>
  );
}
