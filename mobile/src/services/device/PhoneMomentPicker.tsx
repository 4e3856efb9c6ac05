import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { localDay, noonOf } from '@sunpatch/rules/days';
import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { Sheet } from '@/components/modal/Sheet';
import { useFormats } from '@/hooks/useFormats';
import type { MomentPickerProps } from '@/types/momentPicker';

const MODES = {
  day: { native: 'date', toDate: noonOf, fromDate: localDay },
  // On a day with no clock change, so that every time exists.
  time: {
    native: 'time',
    toDate: (time: string) => parseISO(`2025-01-15T${time}`),
    fromDate: (date: Date) => lightFormat(date, 'HH:mm'),
  },
} as const;

function limitsOf({ earliest, latest }: MomentPickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: earliest ? startOfDay(noonOf(earliest)) : undefined,
    maximumDate: latest ? endOfDay(noonOf(latest)) : undefined,
  };
}

function AndroidDialog(props: MomentPickerProps): ReactNode {
  const { native, toDate, fromDate } = MODES[props.mode];
  const { uses24HourClock } = useFormats();
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...limitsOf(props),
      mode: native,
      value: toDate(props.value),
      is24Hour: uses24HourClock ?? undefined,
      onValueChange: (_event, date) => props.onPick(fromDate(date)),
      onDismiss: props.onClose,
    }),
  );
  useEffect(() => open(), []);
  return null;
}

function WheelSheet(props: MomentPickerProps): ReactNode {
  const { t } = useTranslation();
  const { native, toDate, fromDate } = MODES[props.mode];
  const [date, setDate] = useState(() => toDate(props.value));
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <DateTimePicker
        {...limitsOf(props)}
        mode={native}
        display="spinner"
        themeVariant="light"
        value={date}
        onValueChange={(_event, turned) => setDate(turned)}
      />
      <ActionButton label={t('common.done')} onPress={() => props.onPick(fromDate(date))} />
    </Sheet>
  );
}

export const PhoneMomentPicker = Platform.OS === 'android' ? AndroidDialog : WheelSheet;
