import { rulesOf } from '@sunpatch/rules/sync/kinds';
import type { KindName } from '@sunpatch/rules/sync/kinds';
import { getTableColumns } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { storedAssessmentKinds } from '../assessments/kinds';
import { storedCareKinds } from '../care/kinds';
import { storedDecisionKinds } from '../decisions/kinds';
import { storedLifeKinds } from '../life/kinds';
import { storedPetKinds } from '../pets/kinds';
import { storedPlanKinds } from '../plan/kinds';
import { preferences } from '../preferences/tables';
import type { StoredKind, StoredKinds } from './storedKind';

const STORED_KINDS: StoredKinds<KindName> = {
  preference: { table: preferences },
  ...storedPetKinds,
  ...storedAssessmentKinds,
  ...storedLifeKinds,
  ...storedPlanKinds,
  ...storedCareKinds,
  ...storedDecisionKinds,
};

export function storageOf(kind: KindName): StoredKind<KindName> {
  return STORED_KINDS[kind] as StoredKind<KindName>;
}

export function columnsOf(kind: KindName): Record<string, PgColumn> {
  return getTableColumns(storageOf(kind).table);
}

/** The field that holds a record's stream id. */
export function streamFieldOf(kind: KindName): 'petId' | 'userId' {
  return rulesOf(kind).stream === 'pet' ? 'petId' : 'userId';
}
