import { parseNumberCandidates } from '@sunpatch/rules/input/typedNumber';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Inline, Stack } from '@/components/layout/Stack';

import type { Bound, FieldWords } from './FieldFrame';
import { TextBox } from './TextField';

type Props = FieldWords & {
  decimal?: boolean;
  /** The schema's maximum, which can rule out a thousands separator. */
  max?: number;
};

// Below every field's minimum, so that the schema rejects it with the field's own message.
const INVALID_VALUE = -1;

function parseValue(text: string, max: number | undefined): number | null {
  if (text.trim() === '') return null;
  const candidates = parseNumberCandidates(text, max);
  return candidates.length === 1 ? candidates[0]! : INVALID_VALUE;
}

/** Holds a number, or null while blank. Ambiguous text is invalid until a candidate is chosen. */
export function NumberField<Values extends FieldValues>({
  control,
  name,
  decimal,
  max,
  ...frameProps
}: Bound<Values> & Props): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [typedText, setTypedText] = useState('');
  // False when the form set `value` itself: a default, a restored draft or a breath count.
  const isValueTyped = parseValue(typedText, max) === value;
  const formattedValue = value === INVALID_VALUE ? '' : String(value ?? '');
  const candidates = isValueTyped ? parseNumberCandidates(typedText, max) : [];
  const isAmbiguous = candidates.length > 1;

  return (
    <Stack>
      <TextBox
        {...frameProps}
        ref={ref}
        inputMode={decimal ? 'decimal' : 'numeric'}
        value={isValueTyped ? typedText : formattedValue}
        onChangeText={(text) => {
          setTypedText(text);
          onChange(parseValue(text, max));
        }}
        onBlur={onBlur}
        error={isAmbiguous ? t('common.ambiguousNumber') : fieldState.error?.message}
      />
      {isAmbiguous && (
        <Inline wrap>
          {candidates.map((candidate) => (
            <ActionButton
              key={candidate}
              small
              grow
              variant="soft"
              label={String(candidate)}
              onPress={() => void onChange(candidate)}
            />
          ))}
        </Inline>
      )}
    </Stack>
  );
}
