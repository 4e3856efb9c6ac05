import { codeRequestSchema } from '@sunpatch/rules/accounts/signIn';
import { parseInput } from '@sunpatch/rules/input/check';
import { eq, or } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';

import type { Queries } from '../db/connect';
import { connectOnce } from '../db/migrate';
import { profiles } from '../features/accounts/tables';
import { rootFault } from '../log';

type Job = (db: Queries) => Promise<string>;

const ROLES = [
  { name: 'expert', column: 'isExpert', noun: 'an expert' },
  { name: 'moderator', column: 'isModerator', noun: 'a moderator' },
] as const;

const USAGE = `Usage:
  npm run member -- grant <email> expert|moderator
  npm run member -- revoke <email> expert|moderator
  npm run member -- list`;

const listRoles: Job = async (db) => {
  const holders = await db
    .select()
    .from(profiles)
    .where(or(profiles.isExpert, profiles.isModerator))
    .orderBy(profiles.email);
  const lines = holders.map((holder) =>
    [holder.email, ...ROLES.filter(({ column }) => holder[column]).map(({ name }) => name)].join(
      ' ',
    ),
  );
  return lines.join('\n') || 'Nobody has a role yet.';
};

function readJob(words: string[]): Job {
  const [verb, address, roleName, ...extra] = words.map((word) => word.trim().toLowerCase());
  if (verb === 'list' && address === undefined) return listRoles;
  const role = ROLES.find(({ name }) => name === roleName);
  if ((verb !== 'grant' && verb !== 'revoke') || !role || extra.length > 0) throw new Error(USAGE);

  const { email } = parseInput(codeRequestSchema, { email: address });
  return async (db) => {
    const { rowCount } = await db
      .update(profiles)
      .set({ [role.column]: verb === 'grant' })
      .where(eq(profiles.email, email));
    if (rowCount === 0)
      throw new Error(`No member has the address ${email}. They need to sign in once first.`);
    return `${email} is ${verb === 'grant' ? 'now' : 'no longer'} ${role.noun}.`;
  };
}

try {
  const job = readJob(process.argv.slice(2));
  const address = process.env.DATABASE_URL?.trim();
  if (!address) throw new Error('DATABASE_URL is not set.');
  const client = await connectOnce(address);
  console.log(await job(drizzle(client, { casing: 'snake_case' })).finally(() => client.end()));
} catch (error) {
  console.error(rootFault(error).message);
  process.exitCode = 1;
}
