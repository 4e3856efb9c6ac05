import { useState } from 'react';
import type { CSSProperties, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Sheet } from '@/components/modal/Sheet';
import { corner, space } from '@/constants/measures';
import { palette } from '@/constants/palette';
import { typeface } from '@/constants/typeScale';
import type { MomentPickerProps } from '@/types/momentPicker';

const INPUT: CSSProperties = {
  padding: space.card,
  font: `17px ${typeface.regular}`,
  border: `1px solid ${palette.inputOutline}`,
  borderRadius: corner.input,
};

function MomentInput({
  mode,
  title,
  value,
  earliest = '1900-01-01',
  latest = '2199-12-31',
  onPick,
}: MomentPickerProps): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState({ value, valid: true });
  return (
    <>
      <input
        required
        aria-label={title}
        {...(mode === 'day' ? { type: 'date', min: earliest, max: latest } : { type: 'time' })}
        value={typed.value}
        onChange={({ target }) => setTyped({ value: target.value, valid: target.validity.valid })}
        style={INPUT}
      />
      <ActionButton
        label={t('common.done')}
        disabled={!typed.valid}
        onPress={() => onPick(typed.value)}
      />
    </>
  );
}

export function BrowserMomentPicker(props: MomentPickerProps): ReactNode {
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <MomentInput {...props} />
    </Sheet>
  );
}
