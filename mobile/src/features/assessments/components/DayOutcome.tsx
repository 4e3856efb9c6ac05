import { useNavigation } from '@react-navigation/native';
import { bandOf, itemsToRaise, lowItems, TOP_TOTAL } from '@sunpatch/rules/assessments/scoring';
import type { ScoreItem } from '@sunpatch/rules/assessments/scoring';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common/Callout';
import { Copy } from '@/components/common/Copy';
import { PendingTag } from '@/components/common/PendingTag';
import { Inline } from '@/components/layout/Stack';
import type { Saved } from '@/sync';

import { StatusTag } from './StatusTag';

type Props = { entry: Saved<'assessment'> };

function nameItems(t: TFunction, items: ScoreItem[]): string {
  const names = items.map((item) => t(`scoreItems.${item}.name`));
  const last = names.pop()!;
  return names.length === 0 ? last : t('common.and', { first: names.join(', '), last });
}

export function DayTotal({ entry, large }: Props & { large?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Inline spread wrap>
      <Copy variant={large ? 'display' : 'heading'}>
        {t('assessment.total', { total: entry.total, top: TOP_TOTAL })}
      </Copy>
      <Inline wrap>
        <PendingTag of={entry} />
        <StatusTag status={entry.dayStatus} />
      </Inline>
    </Inline>
  );
}

export function DayReason({ entry }: Props): ReactNode {
  const { t } = useTranslation();
  const band = bandOf(entry.total);
  return (
    <Copy variant="quiet">
      {band === entry.dayStatus
        ? t(`assessment.band.${band}`)
        : t('assessment.steppedDown', {
            band: t(`statuses.${band}`),
            items: nameItems(t, lowItems(entry.scores)),
          })}
    </Copy>
  );
}

/** Names the low scores that a good total can hide. `onLeave` runs before Help opens. */
export function LowScoreCallout({ entry, onLeave }: Props & { onLeave?: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = itemsToRaise(entry.scores);
  if (items.length === 0) return null;

  function openHelp(): void {
    onLeave?.();
    navigation.navigate('Help');
  }

  return (
    <Callout
      glyph="call-outline"
      message={t('assessment.callVet', { items: nameItems(t, items) })}
      action={{ label: t('common.getHelp'), onPress: openHelp }}
    />
  );
}
