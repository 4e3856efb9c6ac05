import type { Database } from '../../db/connect';

export async function loadContent(_db: Database): Promise<void> {}
