import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

import { rootFault } from '../log';

// Lost connection, read-only standby, abandoned transaction, refused login, missing database,
// deadlock, exhausted resources, and shutdown or time limit.
const PASSING_STATES = /^(08|25006|25P03|28|3D|40|53|57)/;

/** Whether the fault lies with PostgreSQL or the way to it, and not with the query. */
export function isDatabaseOutage(error: unknown): boolean {
  const fault = rootFault(error);
  if (fault instanceof pg.DatabaseError) return PASSING_STATES.test(fault.code ?? '');
  return error instanceof DrizzleQueryError && !(fault instanceof TypeError);
}

/** A write named a row that was deleted while the request ran. */
export function isMissingParent(error: unknown): boolean {
  return rootFault(error).code === '23503';
}

export function isDeadlock(error: unknown): boolean {
  return rootFault(error).code === '40P01';
}
