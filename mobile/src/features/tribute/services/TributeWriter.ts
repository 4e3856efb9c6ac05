import type { ContentOf } from '@sunpatch/rules/sync/kinds';
import pLimit from 'p-limit';

import { DRAFT_PREFIX } from '@/services/storage/useDraft';
import { keepValue, selectKept } from '@/services/storage/useKept';
import type { MemberState, MemberStore } from '@/services/store';
import { selectRecord } from '@/sync';
import type { SyncEngine } from '@/sync';

/** `basedOn` is the tribute's revision when the draft was started. */
type BodyDraft = { text: string; basedOn: number };

function getDraftKey(petId: string): string {
  return `${DRAFT_PREFIX}tribute/${petId}`;
}

export function selectBodyDraft(state: MemberState, petId: string): BodyDraft | undefined {
  return selectKept(state, getDraftKey(petId));
}

/**
 * Writes one pet's tribute. `saveDraft` persists unvalidated text on every keystroke, and
 * `flushDraft` validates it and saves it as the synced record.
 */
export class TributeWriter {
  private readonly store: MemberStore;
  private readonly sync: SyncEngine;
  private readonly petId: string;
  // `body` and `coverKey` share one record, so its read-modify-write updates are serialised.
  private readonly enqueueWrite = pLimit(1);

  constructor(store: MemberStore, sync: SyncEngine, petId: string) {
    this.store = store;
    this.sync = sync;
    this.petId = petId;
  }

  saveDraft(text: string): Promise<void> {
    const { store, petId } = this;
    const state = store.getState();
    const currentRevision = selectRecord(state, 'tribute', { petId })?.rev ?? 0;
    const basedOn = selectBodyDraft(state, petId)?.basedOn ?? currentRevision;
    return store.dispatch(keepValue(getDraftKey(petId), { text, basedOn }));
  }

  flushDraft(): Promise<void> {
    const { store, petId } = this;
    return this.enqueueWrite(async () => {
      const draft = selectBodyDraft(store.getState(), petId);
      if (!draft) return;
      await this.updateRecord({ body: draft.text }, draft.basedOn);
      const hasNewerDraft = selectBodyDraft(store.getState(), petId) !== draft;
      if (!hasNewerDraft) await store.dispatch(keepValue(getDraftKey(petId), undefined));
    });
  }

  saveCover(coverKey: string | null): Promise<void> {
    return this.enqueueWrite(() => this.updateRecord({ coverKey }));
  }

  private updateRecord(fields: ContentOf<'tribute'>, basedOn?: number): Promise<void> {
    const { store, sync, petId } = this;
    const record = selectRecord(store.getState(), 'tribute', { petId });
    const options = { basedOn: basedOn ?? record?.rev ?? 0 };
    return sync.save('tribute', { ...record, ...fields, petId }, options);
  }
}
