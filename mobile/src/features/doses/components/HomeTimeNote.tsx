import { isAwayFromHome, isSupportedTimeZone } from '@sunpatch/rules/care/homeClock';
import { placeOfZone } from '@sunpatch/rules/care/zones';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common/Callout';
import type { HeldPet } from '@/features/pets';

/** Shows when this phone's clock is not the one that the doses follow. */
export function HomeTimeNote({ pet, now }: { pet: HeldPet; now: number }): ReactNode {
  const { t } = useTranslation();
  const { name, timeZone } = pet;
  if (!timeZone) return null;
  const words = { name, zone: placeOfZone(timeZone) };

  if (!isSupportedTimeZone(timeZone)) {
    return <Callout tone="monitor" glyph="globe-outline" message={t('doses.unknownZone', words)} />;
  }
  return (
    isAwayFromHome(timeZone, now) && (
      <Callout glyph="globe-outline" message={t('doses.homeTime', words)} />
    )
  );
}
