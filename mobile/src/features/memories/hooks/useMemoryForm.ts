import { localDay } from '@sunpatch/rules/days';
import { day, list, uuid } from '@sunpatch/rules/input/fields';
import { assertMemoryDay, memorySchema } from '@sunpatch/rules/life/memory';
import { dayOfMemory } from '@sunpatch/rules/life/timeline';
import { object } from 'yup';
import type { InferType } from 'yup';

import { usePhotoUpload } from '@/features/photos';
import type { PhotoUpload } from '@/features/photos';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import type { CheckedForm } from '@/hooks/useCheckedForm';
import { useDevice } from '@/services/device/DeviceServices';
import { useDraft } from '@/services/storage/useDraft';
import type { Draft } from '@/services/storage/useDraft';
import { useSync } from '@/sync';

import type { Memory } from '../services/timelineRows';

export const MAX_PHOTOS_PER_SAVE = 20;

const memoryFieldsSchema = memorySchema.pick(['caption', 'takenOn']).shape({
  photoKeys: list(uuid(), MAX_PHOTOS_PER_SAVE),
  /** The EXIF date of each picked photo. It is a form field so that the draft stores it. */
  photoDates: list(object({ key: uuid(), takenOn: day().nullable() }), MAX_PHOTOS_PER_SAVE),
});

type MemoryFields = InferType<typeof memoryFieldsSchema>;

type MemoryFormController = {
  form: CheckedForm<MemoryFields>;
  draft: Draft;
  upload: PhotoUpload;
  recordPhotoDates: (newDates: MemoryFields['photoDates']) => void;
  saveMemories: (fields: MemoryFields) => Promise<void>;
};

export function getMemoryDraftName(petId: string, memoryId = 'new'): string {
  return `memory/${petId}/${memoryId}`;
}

/** Saves one memory per photo, with `caption` on the first, or one text memory if there is no photo. */
export function useMemoryForm(
  petId: string,
  memory: Memory | undefined,
  onSaved: () => void,
): MemoryFormController {
  const { newId } = useDevice();
  const sync = useSync();
  const upload = usePhotoUpload();
  const form = useCheckedForm(memoryFieldsSchema, {
    caption: memory?.caption ?? '',
    takenOn: memory ? dayOfMemory(memory) : null,
    photoKeys: memory?.photoKey ? [memory.photoKey] : [],
    photoDates: [],
  });
  const draft = useDraft(form, getMemoryDraftName(petId, memory?.id), memory?.rev);

  function recordPhotoDates(newDates: MemoryFields['photoDates']): void {
    const { photoDates, photoKeys } = form.getValues();
    const currentDates = photoDates.filter(({ key }) => photoKeys.includes(key));
    form.setValue('photoDates', [...currentDates, ...newDates]);
  }

  async function saveMemories(fields: MemoryFields): Promise<void> {
    const { caption, takenOn, photoKeys, photoDates } = fields;
    const today = localDay();
    // An unchanged `takenOn` can be after `today` if a carer in a later time zone set it.
    if (takenOn !== memory?.takenOn) assertMemoryDay(takenOn, today);
    await upload.uploadPhotos(photoKeys.filter((key) => key !== memory?.photoKey));

    const options = { basedOn: draft.basedOn };
    if (photoKeys.length === 0) {
      const id = memory?.id ?? newId();
      await sync.save(
        'memory',
        { petId, id, kind: 'text', caption, takenOn: takenOn ?? today },
        options,
      );
    }
    // Reversed, because the timeline sorts a day's memories by `createdAt` descending.
    for (const photoKey of [...photoKeys].reverse()) {
      const exifDay = photoDates.find(({ key }) => key === photoKey)?.takenOn;
      const record = {
        petId,
        // Using `photoKey` as the id makes a retry after a partial save idempotent.
        id: memory?.id ?? photoKey,
        kind: 'photo',
        photoKey,
        caption: photoKey === photoKeys[0] ? caption : null,
        takenOn: takenOn ?? exifDay ?? today,
      } as const;
      await sync.save('memory', record, options);
    }
    draft.forget();
    onSaved();
  }

  return { form, draft, upload, recordPhotoDates, saveMemories };
}
