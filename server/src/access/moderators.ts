import { Refusal } from '@sunpatch/rules/refusals';
import { sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';

import type { SessionMember } from '../features/accounts/sessions';
import { profiles } from '../features/accounts/tables';
import { reports } from '../features/moderation/tables';
import type { MemberRef } from './blocks';
import { assertNotSuspended } from './suspension';

export function assertModerator(member: SessionMember): void {
  if (!member.isModerator) throw new Refusal('forbidden', 'Only moderators can do that.');
  assertNotSuspended(member);
}

/** A moderator never sees, decides or undoes a report about themselves. */
export function mayJudge(moderator: MemberRef, matter: { subjectId: SQLWrapper }): SQL<boolean> {
  return sql`${matter.subjectId} is distinct from ${moderator}`;
}

/** Whether the viewer is a moderator, and a report that they may judge holds this photo. */
export function photoIsReportedTo(viewer: MemberRef, key: string | SQLWrapper): SQL<boolean> {
  const held = sql`select 1 from ${reports}, ${profiles} m
    where m.id = ${viewer} and m.is_moderator and not m.suspended
      and ${reports.content} -> 'photoKeys' ? ${key}::text and ${mayJudge(viewer, reports)}`;
  return sql`exists (${held})`;
}
