import { ARTICLES } from '../../../content/articles';
import { CHECKLIST } from '../../../content/checklist';
import type { Database } from '../../db/connect';
import { takeTurn } from '../../db/locks';
import { checklistItems, resources } from './tables';

/** Makes the tables match `content/`. A reader sees the whole of the old or the whole of the new. */
export async function loadContent(db: Database): Promise<void> {
  await db.transaction(async (tx) => {
    await takeTurn(tx, 'content');
    await tx.delete(checklistItems);
    await tx.insert(checklistItems).values(CHECKLIST);
    await tx.delete(resources);
    await tx.insert(resources).values(ARTICLES);
  });
}
