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

import { useClearCachesOnPetRemoval } from '../hooks/useClearCachesOnPetRemoval';
import { useTidyShelf } from '../hooks/useTidyShelf';
import { uploadPhoto } from '../services/uploadPhoto';
import { selectPhotos } from '../slice';

type PhotoEntry = OutboxEntry & { kind: PicturedKind };
type RepairProps = { entry: PhotoEntry; reuploadedKeys: Set<string> };

function hasMissingPhoto(entry: OutboxEntry): entry is PhotoEntry {
  return entry.refusal?.fields?.[PHOTO_FIELDS[entry.kind as PicturedKind]] !== undefined;
}

/** If the repair fails, `entry` stays in the outbox with its refusal. */
function MissingPhotoRepair({ entry, reuploadedKeys }: RepairProps): null {
  const sync = useSync();
  const isOnline = useIsOnline();
  const { client } = useMemberTools();
  const { photoShelf } = useDevice();
  const field = PHOTO_FIELDS[entry.kind];
  const missingKey = entry.content?.[field] as string;
  const isLoaded = useMemberSelector((state) => selectPhotos(state).isLoaded);
  const hasLocalCopy = useMemberSelector((state) => missingKey in selectPhotos(state).localUris);
  const serverRecord = useMemberSelector((state) => selectConfirmed(state, entry.kind, entry.key));
  const serverPhotoKey = serverRecord?.rev ? serverRecord[field] : null;

  useEffect(() => {
    async function repairEntry(): Promise<void> {
      if (hasLocalCopy && !reuploadedKeys.has(missingKey)) {
        await uploadPhoto(client, photoShelf, missingKey);
        reuploadedKeys.add(missingKey);
        await sync.retry([entry]);
      } else if (entry.kind !== 'memory' && serverPhotoKey !== missingKey) {
        // Another device replaced the photo. Using `serverPhotoKey` lets the other fields sync.
        const record = { ...entry.key, ...entry.content, [field]: serverPhotoKey };
        await sync.save(entry.kind, record as RecordOf<PicturedKind>);
      }
    }
    if (isLoaded && isOnline) repairEntry().catch(refusalOf);
  }, [
    client,
    entry,
    field,
    hasLocalCopy,
    isLoaded,
    isOnline,
    missingKey,
    photoShelf,
    reuploadedKeys,
    serverPhotoKey,
    sync,
  ]);

  return null;
}

/** Cleans up photos stored on the device, and repairs outbox entries rejected for a missing photo. */
export function PhotoMaintenance(): ReactNode {
  const [reuploadedKeys] = useState(() => new Set<string>());
  useTidyShelf();
  useClearCachesOnPetRemoval();
  return useMemberSelector(selectOutbox)
    .filter(hasMissingPhoto)
    .map((entry) => (
      <MissingPhotoRepair key={entry.path} entry={entry} reuploadedKeys={reuploadedKeys} />
    ));
}
