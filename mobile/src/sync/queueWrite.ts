import { parseInput } from '@sunpatch/rules/input/check';
import { contentOf, keyOf, pathOf, rulesOf } from '@sunpatch/rules/sync/kinds';
import type { KindName } from '@sunpatch/rules/sync/kinds';

import { selectConfirmed, selectEntry } from './selectors';
import { shelfOf } from './shelves';
import type { Workings } from './workings';

export type SaveOptions = {
  /** The revision that an editor opened with. Text that arrived since is then kept, not lost. */
  basedOn?: number;
  /** The id of another version to remove. */
  dismissVersion?: number;
  /** Keeps the text that this save replaces, as another version. */
  keepsReplaced?: boolean;
};

/** Checks a write and stores it in the outbox. Null `fields` is a delete. */
export async function queueWrite(
  { store, cursor, copy, outbox, memberId }: Workings,
  kind: KindName,
  named: object,
  fields: object | null,
  { basedOn, dismissVersion, keepsReplaced }: SaveOptions = {},
): Promise<void> {
  const rules = rulesOf(kind);
  const key = parseInput(rules.key, keyOf(kind, named));
  const content = fields && parseInput(rules.content, contentOf(kind, fields));
  const path = pathOf(kind, key);
  await copy.load([shelfOf(kind, key, memberId)]);

  await outbox.put(() => {
    const confirmed = selectConfirmed(store.getState(), kind, key);
    const earlier = selectEntry(store.getState(), kind, path);
    const madeAt = Date.now();
    const previous = [confirmed?.updatedAt ?? '', earlier?.updatedAt ?? ''].sort()[1];
    const updatedAt = cursor.stamp(madeAt, previous);
    const dismissed = [
      ...(earlier?.dismissVersions ?? []),
      ...(dismissVersion ? [dismissVersion] : []),
    ];
    return [
      {
        kind,
        path,
        key,
        content,
        madeAt,
        updatedAt,
        createdAt:
          earlier?.createdAt ?? (confirmed?.deletedAt === null ? confirmed.createdAt : updatedAt),
        baseRev: Math.min(earlier?.baseRev ?? confirmed?.rev ?? 0, basedOn ?? Infinity),
        dismissVersions: dismissed.length > 0 ? dismissed : undefined,
        keepsReplaced: keepsReplaced ?? earlier?.keepsReplaced,
      },
    ];
  });
}
