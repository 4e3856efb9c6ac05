import { readTypedNumber } from '@sunpatch/rules/input/typedNumber';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';

import type { Bound, FieldWords } from './FieldFrame';
import { TextBox } from './TextField';

type Props = FieldWords & { decimal?: boolean };

// Outside every field's range, so that the field's own rule says what it takes.
const UNREADABLE = -1;

function valueOf(typed: string): number | null {
  const value = typed.trim() === '' ? null : readTypedNumber(typed);
  return Number.isNaN(value) ? UNREADABLE : value;
}

/** A field that holds a number, or null while it is blank. */
export function NumberField<Values extends FieldValues>({
  control,
  name,
  decimal,
  ...words
}: Bound<Values> & Props): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [typed, setTyped] = useState('');

  return (
    <TextBox
      {...words}
      ref={ref}
      inputMode={decimal ? 'decimal' : 'numeric'}
      value={valueOf(typed) === value ? typed : String(value === UNREADABLE ? '' : (value ?? ''))}
      onChangeText={(text) => {
        setTyped(text);
        onChange(valueOf(text));
      }}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
