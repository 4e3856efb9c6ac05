import { connectOnce } from '@sunpatch/server/db/migrate';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres@127.0.0.1:5432/sunpatch_dev';

/** Another database on the same server. */
export function siblingUrl(name: string): string {
  return Object.assign(new URL(DEV_DATABASE_URL), { pathname: name }).href;
}

async function administer(url: string, statement: (quotedName: string) => string): Promise<void> {
  const client = await connectOnce(siblingUrl('postgres'));
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  await client.query(statement(client.escapeIdentifier(name))).finally(() => client.end());
}

const NO_SUCH_DATABASE = '3D000';

export async function ensureDatabase(url: string): Promise<void> {
  try {
    await (await connectOnce(url)).end();
  } catch (error) {
    if ((error as { cause?: { code?: string } }).cause?.code !== NO_SUCH_DATABASE) throw error;
    await administer(url, (name) => `create database ${name} template template0 encoding 'UTF8'`);
  }
}

export function dropDatabase(url: string): Promise<void> {
  return administer(url, (name) => `drop database if exists ${name} with (force)`);
}
