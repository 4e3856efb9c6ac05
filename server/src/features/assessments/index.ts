import { day } from '@sunpatch/rules/input/fields';
import type { RecordOf } from '@sunpatch/rules/sync/kinds';
import { and, between, eq, isNull, sql } from 'drizzle-orm';
import { object } from 'yup';

import { requirePet } from '../../access/streams';
import { prepared } from '../../db/prepared';
import { readId, readQuery } from '../../http/input';
import type { Feature } from '../feature';
import { recordJson } from '../sync/recordJson';
import { assessments } from './tables';

const DAYS_PER_PAGE = 366;

const rangeSchema = object({
  from: day().optional(),
  to: day().optional(),
  cursor: day().optional(),
});

const daysInRange = prepared((db) =>
  db
    .select({ record: recordJson<RecordOf<'assessment'>>(assessments) })
    .from(assessments)
    .where(
      and(
        eq(assessments.petId, sql.placeholder('petId')),
        between(assessments.day, sql.placeholder('from'), sql.placeholder('to')),
        isNull(assessments.deletedAt),
      ),
    )
    .orderBy(assessments.day)
    .limit(DAYS_PER_PAGE + 1)
    .prepare('assessments_in_range'),
);

export const assessmentsFeature: Feature = {
  routes(app, { db }) {
    app.get('/pets/:petId/assessments', async (c) => {
      const petId = readId(c, 'petId');
      const { from = '-infinity', to = 'infinity', cursor } = readQuery(c, rangeSchema);
      await requirePet(db, c.get('member').id, petId);
      const rows = await daysInRange(db).execute({ petId, from: cursor ?? from, to });
      const items = rows.slice(0, DAYS_PER_PAGE).map(({ record }) => record);
      return c.json({ items, nextCursor: rows[DAYS_PER_PAGE]?.record.day ?? null });
    });
  },
};
