import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';

import { ChoiceChip } from '@/components/common/ChoiceChip';
import type { Option } from '@/components/common/Segments';
import { Inline } from '@/components/layout/Stack';

import { FieldFrame } from './FieldFrame';
import type { Bound, FieldWords } from './FieldFrame';

type Props = FieldWords & { options: readonly Option<string | number | null>[] };

/** Chooses several when the field holds a list, and otherwise one. */
export function ChipField<Values extends FieldValues>({
  control,
  name,
  options,
  ...words
}: Bound<Values> & Props): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const several = Array.isArray(field.value);
  const chosen: unknown[] = several ? field.value : [field.value];

  function choose(value: unknown): void {
    const values = options.map((option) => option.value);
    field.onChange(
      several ? values.filter((each) => chosen.includes(each) !== (each === value)) : value,
    );
  }

  return (
    <FieldFrame {...words} error={fieldState.error?.message}>
      <Inline wrap role={several ? 'group' : 'radiogroup'} aria-label={words.label}>
        {options.map(({ value, label }) => (
          <ChoiceChip
            key={String(value)}
            role={several ? 'checkbox' : 'radio'}
            label={label}
            chosen={chosen.includes(value)}
            onPress={() => choose(value)}
          />
        ))}
      </Inline>
    </FieldFrame>
  );
}
