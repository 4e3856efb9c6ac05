import { ENJOYMENTS } from '@sunpatch/rules/decisions/kinds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { Card } from '@/components/common/Card';
import { ChoiceChip } from '@/components/common/ChoiceChip';
import { Copy } from '@/components/common/Copy';
import { PendingTag } from '@/components/common/PendingTag';
import { Inline } from '@/components/layout/Stack';
import { space } from '@/constants/measures';
import { OtherVersions } from '@/features/syncStatus';
import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useRecord, useSync } from '@/sync';

import type { Favourite } from '../hooks/useFavourites';
import { TextRecordButton } from './TextRecordButton';
import { SpellTrail } from './SpellTrail';

function TodaysMark({ favourite }: { favourite: Favourite }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const sync = useSync();
  const key = { petId: favourite.petId, favouriteId: favourite.id, day: useToday() };
  const { record: mark } = useRecord('favouriteMark', key);
  const [latest] = favourite.spells;

  return (
    <>
      <Inline wrap gap="tight" role="radiogroup" aria-label={favourite.text}>
        {ENJOYMENTS.map((enjoyment) => (
          <ChoiceChip
            key={enjoyment}
            label={t(`whatMatters.enjoyment.${enjoyment}`)}
            chosen={latest?.enjoyment === enjoyment}
            onPress={() => sync.save('favouriteMark', { ...key, enjoyment })}
            style={styles.chip}
          />
        ))}
      </Inline>
      {mark ? (
        <Inline wrap>
          <Copy variant="small">{t('whatMatters.markedToday')}</Copy>
          <ActionButton
            variant="link"
            label={t('common.undo')}
            aria-label={t('whatMatters.clearMarkOf', { text: favourite.text })}
            onPress={() => sync.remove('favouriteMark', key)}
            style={styles.undo}
          />
          <PendingTag of={mark} />
        </Inline>
      ) : (
        <Copy variant="small">
          {latest
            ? t('whatMatters.markedOn', { day: formats.day(latest.to, 'medium') })
            : t('whatMatters.notMarked')}
        </Copy>
      )}
    </>
  );
}

type Props = { favourite: Favourite; readOnly: boolean };

export function FavouriteCard({ favourite, readOnly }: Props): ReactNode {
  const { text, petId, spells } = favourite;
  return (
    <>
      <Card tone="outline" testID="favourite">
        <Inline>
          <Copy variant="strong" fill>
            {text}
          </Copy>
          <PendingTag of={favourite} />
          {!readOnly && <TextRecordButton kind="favourite" petId={petId} record={favourite} />}
        </Inline>
        {!readOnly && <TodaysMark favourite={favourite} />}
        {spells.length > (readOnly ? 0 : 1) && <SpellTrail spells={spells} />}
      </Card>
      <OtherVersions kind="favourite" record={favourite} readOnly={readOnly} />
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: space.tight },
  undo: { marginVertical: -space.small },
});
