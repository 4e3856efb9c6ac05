import { CONDITIONS } from '@sunpatch/rules/conditions';
import type { Condition } from '@sunpatch/rules/conditions';
import { sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';

const ALL_MASKS = Array.from({ length: 2 ** CONDITIONS.length }, (_, mask) => mask);

const getConditionBit = (condition: Condition): number => 2 ** CONDITIONS.indexOf(condition);

/** Encodes a `conditions` column as a bitmask. The `profiles_discover` index holds this expression. */
export function buildConditionMask(conditions: SQLWrapper): SQL<number> {
  const terms = CONDITIONS.map(
    (condition) => sql`(${condition} = any(${conditions}))::int * ${getConditionBit(condition)}`,
  );
  return sql<number>`(${sql.join(terms, sql` + `)})`.inlineParams();
}

/** Returns every bitmask that includes exactly `sharedCount` of `conditions`. */
export function listMasksSharing(conditions: Condition[], sharedCount: number): number[] {
  const bits = conditions.map(getConditionBit);
  return ALL_MASKS.filter((mask) => bits.filter((bit) => mask & bit).length === sharedCount);
}
