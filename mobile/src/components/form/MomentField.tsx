import { localDay } from '@sunpatch/rules/days';
import { createContext, createElement, useState } from 'react';
import type { ComponentType, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Copy } from '@/components/common/Copy';
import { Glyph } from '@/components/common/Glyph';
import { GlyphButton } from '@/components/common/GlyphButton';
import { Touch } from '@/components/common/Touch';
import { Inline } from '@/components/layout/Stack';
import { corner, leastHeight, space } from '@/constants/measures';
import { palette } from '@/constants/palette';
import { useFormats } from '@/hooks/useFormats';
import type { MomentPickerProps } from '@/types/momentPicker';
import { useProvided } from '@/utils/contexts';

import { FieldFrame } from './FieldFrame';
import type { Bound, FieldWords } from './FieldFrame';

type Props = FieldWords &
  Pick<MomentPickerProps, 'mode' | 'earliest' | 'latest'> & { clearable?: boolean };
type Held = { value: string | null | undefined; onChange: (value: string | null) => void };

export const MomentPickerContext = createContext<ComponentType<MomentPickerProps> | null>(null);

const MODES = {
  day: { glyph: 'calendar-outline', prompt: 'common.chooseDay', start: () => localDay() },
  time: { glyph: 'time-outline', prompt: 'common.chooseTime', start: () => '09:00' },
} as const;

/** A day or a time, chosen with the device's own picker. In a form, use `MomentField`. */
export function MomentBox({
  mode,
  earliest,
  latest,
  clearable,
  value,
  onChange,
  ...words
}: Props & Held): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const picker = useProvided(MomentPickerContext);
  const [picking, setPicking] = useState(false);
  const { glyph, prompt, start } = MODES[mode];
  const shown = value && (mode === 'day' ? formats.day(value, 'full') : formats.clock(value));

  return (
    <FieldFrame {...words}>
      <Inline>
        <Touch
          aria-label={`${words.label}, ${shown || t(prompt)}`}
          onPress={() => setPicking(true)}
          style={[styles.box, words.error !== undefined && styles.atFault]}
        >
          <Copy variant="reading" color={shown ? palette.text : palette.quiet} fill>
            {shown || t(prompt)}
          </Copy>
          <Glyph name={glyph} color={palette.link} />
        </Touch>
        {clearable && value ? (
          <GlyphButton
            glyph="close"
            label={t('common.clear', { label: words.label })}
            onPress={() => onChange(null)}
          />
        ) : null}
      </Inline>
      {picking &&
        createElement(picker, {
          mode,
          earliest,
          latest,
          title: words.label,
          value: value || start(),
          onClose: () => setPicking(false),
          onPick(picked) {
            setPicking(false);
            onChange(picked);
          },
        })}
    </FieldFrame>
  );
}

export function MomentField<Values extends FieldValues>({
  control,
  name,
  ...box
}: Bound<Values> & Props): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <MomentBox
      {...box}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: leastHeight.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.card,
    backgroundColor: palette.page,
    borderWidth: 1,
    borderColor: palette.inputOutline,
    borderRadius: corner.input,
  },
  atFault: { borderWidth: 2, borderColor: palette.danger },
});
