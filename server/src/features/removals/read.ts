import { checkInput } from '@sunpatch/rules/input/check';
import { choice, flag, instant, uuid } from '@sunpatch/rules/input/fields';
import pLimit from 'p-limit';
import { object } from 'yup';

import { listFilePages } from '../../media/store';
import type { MediaStore } from '../../media/store';
import { REMOVALS_FOLDER } from './record';
import type { RecordedRemoval } from './record';

export type Lines = Iterable<string> | AsyncIterable<string>;

// Matched, not parsed whole, since a log collector may wrap the line or escape its quotes.
const MENTION = /"removal\\?": ?\{/;
const RECORD = /"removal": ?(\{[^{}]*\})/;

const removalSchema = object({
  id: uuid(),
  at: instant(),
  kind: choice(['account', 'pet', 'carer', 'handover']),
  memberId: uuid().when('kind', { is: 'pet', then: (id) => id.optional() }),
  petId: uuid().when('kind', { is: 'account', then: (id) => id.optional() }),
  eraseWords: flag().optional(),
});

function parseLine(line: string): RecordedRemoval {
  const text = RECORD.exec(line.replaceAll('\\"', '"'))?.[1];
  const checked = checkInput(removalSchema, text && JSON.parse(text));
  if (!checked.ok) throw new Error(`this removal is incomplete: ${line.slice(0, 400)}`);
  return checked.value as RecordedRemoval;
}

async function* readStoredLines(media: MediaStore): AsyncGenerator<string> {
  const limit = pLimit(8);
  for await (const files of listFilePages(media, REMOVALS_FOLDER)) {
    yield* await Promise.all(files.map((file) => limit(() => file.get())));
  }
}

/** Every removal that the media store or the log knows of, once each and oldest first. */
export async function readRemovals(media: MediaStore, log: Lines): Promise<RecordedRemoval[]> {
  const found = new Map<string, RecordedRemoval>();
  for (const lines of [log, readStoredLines(media)]) {
    for await (const line of lines) {
      if (!MENTION.test(line)) continue;
      const removal = parseLine(line);
      found.set(removal.id, removal);
    }
  }
  return [...found.values()].sort((first, second) => first.at.localeCompare(second.at));
}
