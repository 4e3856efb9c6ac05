import { homeMoment, isSupportedTimeZone } from '@sunpatch/rules/care/homeClock';
import { LISTED_ZONES, placeOfZone, zoneMatches } from '@sunpatch/rules/care/zones';
import { localTimeZone } from '@sunpatch/rules/pets/timeZone';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/common/Copy';
import { Glyph } from '@/components/common/Glyph';
import { ListRow } from '@/components/common/ListRow';
import { TextBox } from '@/components/form/TextField';
import { Page } from '@/components/layout/Page';
import { Stack } from '@/components/layout/Stack';
import { palette } from '@/constants/palette';
import { PetGone, usePet } from '@/features/pets';
import { useMinute } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useSync } from '@/sync';
import type { StackProps } from '@/types/routes';

// Each zone shown needs a formatter of its own, which is slow to make.
const MOST_MATCHES = 8;

export function HomeZoneScreen({ route, navigation }: StackProps<'HomeZone'>): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const sync = useSync();
  const now = useMinute();
  const pet = usePet(route.params.petId);
  const [search, setSearch] = useState('');
  const [here] = useState(localTimeZone);
  if (!pet) return <PetGone />;

  const nearest = [pet.timeZone, here].filter((zone) => zone !== null);
  const zones = [...new Set(search.trim() ? [...nearest, ...LISTED_ZONES] : nearest)]
    .filter((zone) => zoneMatches(zone, search))
    .slice(0, MOST_MATCHES)
    .filter(isSupportedTimeZone);

  function detailOf(zone: string): string {
    const clock = t('medicines.zoneNow', { time: formats.clock(homeMoment(zone, now).time) });
    return zone === here ? t('medicines.zoneHere') : clock;
  }

  return (
    <Page title={t('medicines.zone')}>
      <Copy>{t('medicines.zoneBody', { name: pet.name })}</Copy>
      <TextBox
        label={t('medicines.zoneSearch')}
        autoCorrect={false}
        value={search}
        onChangeText={setSearch}
      />
      <Stack role="radiogroup" aria-label={t('medicines.zone')}>
        {zones.map((timeZone) => (
          <ListRow
            key={timeZone}
            role="radio"
            aria-checked={timeZone === pet.timeZone}
            glyph={timeZone === here ? 'phone-portrait-outline' : 'globe-outline'}
            title={placeOfZone(timeZone)}
            detail={detailOf(timeZone)}
            trailing={
              timeZone === pet.timeZone ? <Glyph name="checkmark" color={palette.link} /> : null
            }
            onPress={() => sync.save('pet', { ...pet, timeZone }).then(navigation.goBack)}
          />
        ))}
      </Stack>
      {zones.length === 0 && <Copy variant="quiet">{t('medicines.zoneNone')}</Copy>}
    </Page>
  );
}
