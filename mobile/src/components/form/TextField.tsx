import { countCharacters } from '@sunpatch/rules/input/characters';
import type { ReactNode, Ref } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TextInput as NativeInput } from 'react-native';
import { TextInput } from 'react-native-paper';
import type { TextInputProps } from 'react-native-paper';

import { Copy } from '@/components/common/Copy';
import { leastHeight } from '@/constants/measures';
import { palette } from '@/constants/palette';

import { FieldFrame } from './FieldFrame';
import type { Bound, FieldWords } from './FieldFrame';

type Props = FieldWords &
  Omit<TextInputProps, 'label' | 'error' | 'ref' | 'maxLength'> & {
    ref?: Ref<NativeInput>;
    /** Shows a live count. Longer text is refused on saving, and never cut. */
    most?: number;
    /** More than one makes a text area of that height. */
    lines?: number;
  };

const LINE_HEIGHT = 24;

export function CharacterCount({ text, most }: { text: string; most: number }): ReactNode {
  const { t } = useTranslation();
  const used = countCharacters(text);
  return (
    <Copy variant="small" bold={used > most} color={used > most ? palette.danger : undefined}>
      {t('common.characterCount', {
        used: used.toLocaleString('en'),
        most: most.toLocaleString('en'),
      })}
    </Copy>
  );
}

/** A labelled text input. In a form, use `TextField`. */
export function TextBox({
  label,
  hint,
  error,
  most,
  lines = 1,
  value = '',
  ...input
}: Props): ReactNode {
  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      aside={most !== undefined && <CharacterCount text={value} most={most} />}
    >
      <TextInput
        mode="outlined"
        aria-label={label}
        aria-invalid={error !== undefined}
        accessibilityHint={error ?? hint}
        maxFontSizeMultiplier={2}
        error={error !== undefined}
        multiline={lines > 1}
        value={value}
        contentStyle={[
          styles.content,
          { minHeight: leastHeight.input + (lines - 1) * LINE_HEIGHT },
        ]}
        {...input}
      />
    </FieldFrame>
  );
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  ...box
}: Bound<Values> & Props): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextBox
      {...box}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({ content: { minWidth: 0 } });
