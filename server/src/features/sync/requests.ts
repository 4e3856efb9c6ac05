import { parseInput } from '@sunpatch/rules/input/check';
import { KIND_NAMES, rulesOf } from '@sunpatch/rules/sync/kinds';
import type { KindName } from '@sunpatch/rules/sync/kinds';
import { writeMarksSchema } from '@sunpatch/rules/sync/records';

import type { RouteContext } from '../../http/context';
import { readBody } from '../../http/input';
import type { MemberWrite } from './write';

const putSchemas = new Map(
  KIND_NAMES.map((kind) => [kind, rulesOf(kind).content.shape(writeMarksSchema.fields)]),
);

export async function readPut(c: RouteContext, kind: KindName): Promise<MemberWrite> {
  const key = parseInput(rulesOf(kind).key, c.req.param());
  const { updatedAt, baseRev, writerId, dismissVersions, authorId, ...content } = await readBody(
    c,
    putSchemas.get(kind)!,
  );
  return {
    memberId: c.get('member').id,
    kind,
    key,
    content,
    updatedAt,
    baseRev,
    writerId,
    dismissVersions,
    authorId,
  };
}

export function readDelete(c: RouteContext, kind: KindName): MemberWrite {
  const key = parseInput(rulesOf(kind).key, c.req.param());
  const { updatedAt } = parseInput(writeMarksSchema, { updatedAt: c.req.query('updatedAt') });
  return { memberId: c.get('member').id, kind, key, content: null, updatedAt };
}
