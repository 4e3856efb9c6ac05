import { nudgeTimeOf, REMINDER_SWITCHES } from '@sunpatch/rules/plan/reminders';
import type { ReminderSwitch } from '@sunpatch/rules/plan/reminders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ToggleRow } from '@/components/common/ToggleRow';
import { MomentBox } from '@/components/form/MomentField';
import { useToast } from '@/hooks/useToast';
import { usePreference } from '@/sync';
import { refusalOf } from '@/utils/refusalOf';

import { SWITCH_GLYPHS } from '../switchGlyphs';
import { DeliveryNotice } from './DeliveryNotice';

function SwitchRow({ name }: { name: ReminderSwitch }): ReactNode {
  const { t } = useTranslation();
  const { enabled, set } = usePreference(name);
  return (
    <ToggleRow
      glyph={SWITCH_GLYPHS[name]}
      title={t(`reminders.switches.${name}`)}
      detail={t(`reminders.switchDetails.${name}`)}
      value={enabled}
      onChange={set}
    />
  );
}

export function ReminderSettings(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const nudge = usePreference('daily_nudge');
  return (
    <Card title={t('reminders.title')}>
      <DeliveryNotice />
      {REMINDER_SWITCHES.map((name) => (
        <SwitchRow key={name} name={name} />
      ))}
      {nudge.enabled && (
        <MomentBox
          mode="time"
          label={t('reminders.nudgeTime')}
          value={nudgeTimeOf(nudge.value)}
          onChange={(time) =>
            nudge.set(true, time).catch((error) => toast(refusalOf(error).message))
          }
        />
      )}
    </Card>
  );
}
