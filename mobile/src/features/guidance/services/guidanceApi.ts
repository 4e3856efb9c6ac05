import type { ChecklistItem } from '@sunpatch/rules/plan/checklist';
import type { Resource } from '@sunpatch/rules/plan/resources';

import { serverApi } from '@/services/api/serverApi';
import type { MemberTools } from '@/services/store';
import { refusalOf } from '@/utils/refusalOf';

/** The checklist and the articles, which are the same for every member. */
export type Guidance = { checklist: ChecklistItem[]; articles: Resource[] };

const SAVED_AS = 'guidance';

async function readSaved({ storage }: MemberTools): Promise<Guidance | null> {
  return (await storage.read<Guidance>([SAVED_AS]))[SAVED_AS] ?? null;
}

async function fetchAndSave({ client, storage }: MemberTools): Promise<Guidance | null> {
  const [checklist, articles] = await Promise.all([
    client.get<{ items: ChecklistItem[] }>('/checklist'),
    client.get<{ items: Resource[] }>('/resources'),
  ]);
  const guidance = { checklist: checklist.data.items, articles: articles.data.items };
  // A phone too full to keep it can still show it.
  await Promise.allSettled([storage.write({ [SAVED_AS]: guidance })]);
  return guidance;
}

export const guidanceApi = serverApi.injectEndpoints({
  endpoints(build) {
    const heldFrom = (read: typeof readSaved) =>
      build.query<Guidance | null, void>({
        keepUnusedDataFor: Infinity,
        queryFn: (_, { extra }) =>
          read(extra as MemberTools).then(
            (data) => ({ data }),
            (error: unknown) => ({ error: refusalOf(error).toJSON() }),
          ),
      });
    return { savedGuidance: heldFrom(readSaved), freshGuidance: heldFrom(fetchAndSave) };
  },
});
