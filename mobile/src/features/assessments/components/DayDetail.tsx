import { useNavigation } from '@react-navigation/native';
import { SCORE_ITEMS } from '@sunpatch/rules/assessments/scoring';
import type { Day } from '@sunpatch/rules/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Inline } from '@/components/layout/Stack';
import { AddedBy } from '@/features/circle';
import type { HeldPet } from '@/features/pets';
import { OtherVersions } from '@/features/syncStatus';
import { useFormats } from '@/hooks/useFormats';
import { useRecord } from '@/sync';

import { DayReason, DayTotal, LowScoreCallout } from './DayOutcome';

/** One day's assessment, read-only. */
export function DayDetail({ pet, day }: { pet: HeldPet; day: Day }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const { record: entry, ready } = useRecord('assessment', { petId: pet.id, day });
  const isLiving = pet.status === 'living';
  if (!ready) return null;

  return (
    <>
      <Card testID="day-detail">
        <Copy variant="label" role="heading">
          {formats.day(day, 'weekdayAndDay')}
        </Copy>
        {entry ? (
          <>
            <DayTotal entry={entry} />
            <AddedBy record={entry} />
            {entry.note !== null && <Copy selectable>{entry.note}</Copy>}
            <DayReason entry={entry} />
            <Card tone="outline">
              {SCORE_ITEMS.map((item) => (
                <Inline key={item} spread accessible>
                  <Copy>{t(`scoreItems.${item}.name`)}</Copy>
                  <Copy variant="strong" whole>
                    {entry.scores[item]}
                  </Copy>
                </Inline>
              ))}
            </Card>
            {isLiving && <LowScoreCallout entry={entry} />}
          </>
        ) : (
          <Copy variant="quiet">{t('calendar.nothingLogged')}</Copy>
        )}
        {isLiving && (
          <ActionButton
            variant="outline"
            label={t(entry ? 'calendar.editDay' : 'calendar.logDay')}
            onPress={() => navigation.navigate('Assessment', { petId: pet.id, day })}
          />
        )}
      </Card>
      {entry && <OtherVersions kind="assessment" record={entry} readOnly={!isLiving} />}
    </>
  );
}
