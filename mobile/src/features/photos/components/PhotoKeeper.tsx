import { PHOTO_FIELDS } from '@sunpatch/rules/life/photos';
import type { PicturedKind } from '@sunpatch/rules/life/photos';
import type { RecordOf } from '@sunpatch/rules/sync/kinds';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';

import { useDevice } from '@/services/device/DeviceServices';
import { useIsOnline, useMemberTools } from '@/services/session/hooks';
import { useMemberSelector } from '@/services/store';
import { selectOutbox, useSync } from '@/sync';
import type { OutboxEntry } from '@/sync';
import { selectConfirmed } from '@/sync/selectors';
import { refusalOf } from '@/utils/refusalOf';

import { useTidyShelf } from '../hooks/useTidyShelf';
import { uploadPhoto } from '../services/uploadPhoto';
import { selectPhotos } from '../slice';

type LackingEntry = OutboxEntry & { kind: PicturedKind };

function lacksItsPhoto(entry: OutboxEntry): entry is LackingEntry {
  return entry.refusal?.fields?.[PHOTO_FIELDS[entry.kind as PicturedKind]] !== undefined;
}

// If mending fails, the entry stays among the unsent ones with its reason.
function Mender({ entry, resent }: { entry: LackingEntry; resent: Set<string> }): null {
  const sync = useSync();
  const online = useIsOnline();
  const { client } = useMemberTools();
  const { photoShelf } = useDevice();
  const field = PHOTO_FIELDS[entry.kind];
  const lacking = entry.content?.[field] as string;
  const isLoaded = useMemberSelector((state) => selectPhotos(state).isLoaded);
  const hasCopy = useMemberSelector((state) => lacking in selectPhotos(state).localUris);
  const standing = useMemberSelector((state) => selectConfirmed(state, entry.kind, entry.key));
  const inItsPlace = standing?.rev ? standing[field] : null;

  useEffect(() => {
    async function mend(): Promise<void> {
      if (hasCopy && !resent.has(lacking)) {
        await uploadPhoto(client, photoShelf, lacking);
        resent.add(lacking);
        await sync.retry([entry]);
      } else if (entry.kind !== 'memory' && inItsPlace !== lacking) {
        // The photo was replaced elsewhere, which mustn't hold back the words written here.
        const record = { ...entry.key, ...entry.content, [field]: inItsPlace };
        await sync.save(entry.kind, record as RecordOf<PicturedKind>);
      }
    }
    if (isLoaded && online) mend().catch(refusalOf);
  }, [
    client,
    entry,
    field,
    hasCopy,
    inItsPlace,
    lacking,
    isLoaded,
    online,
    photoShelf,
    resent,
    sync,
  ]);

  return null;
}

/** Looks after the device's copies, and mends entries whose photo the server no longer has. */
export function PhotoKeeper(): ReactNode {
  const [resent] = useState(() => new Set<string>());
  useTidyShelf();
  return useMemberSelector(selectOutbox)
    .filter(lacksItsPhoto)
    .map((entry) => <Mender key={entry.path} entry={entry} resent={resent} />);
}
