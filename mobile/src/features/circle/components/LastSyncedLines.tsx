import type { Pet } from '@sunpatch/rules/pets/pet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/common/Copy';
import { Glyph } from '@/components/common/Glyph';
import { Inline, Stack } from '@/components/layout/Stack';
import { glyphSize } from '@/constants/measures';
import { palette } from '@/constants/palette';

import { useOthersInCircle } from '../hooks/useCircle';
import type { NamedPerson } from '../hooks/useCircle';
import { useLastSynced } from '../hooks/useLastSynced';

function Lines({ pet, people }: { pet: Pet; people: NamedPerson[] }): ReactNode {
  const { t } = useTranslation();
  const lastSynced = useLastSynced(pet.timeZone);
  return (
    <Stack gap="hair">
      {people.map(({ memberId, name }) => (
        <Inline key={memberId}>
          <Glyph name="sync-outline" size={glyphSize.small} color={palette.quiet} />
          <Copy variant="small" fill>
            {t('circle.personSynced', { name, synced: lastSynced(memberId) })}
          </Copy>
        </Inline>
      ))}
    </Stack>
  );
}

/** How fresh each other person's entries are. */
export function LastSyncedLines({ pet }: { pet: Pet }): ReactNode {
  const people = useOthersInCircle(pet.id);
  return people.length > 0 && <Lines pet={pet} people={people} />;
}
