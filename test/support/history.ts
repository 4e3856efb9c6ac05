import { daysAgo, scoresOf } from './callers';

/** Fills a pet's last `days` days, up to yesterday, straight in the database. */
export function fillAssessments(
  backend,
  pet,
  days,
  note = 'Ate half of breakfast by hand, then slept by the window.',
) {
  return backend.sql(
    `with raised as (update streams set rev = rev + $2 where id = $1 returning rev)
     insert into assessments (pet_id, day, scores, total, day_status, note, rev, created_at, updated_at, author_id)
     select $1, $6::date - n, $3, 49, 'monitor', $4, raised.rev - n + 1, now(), now(), $5
     from raised, generate_series(1, $2) n`,
    [pet.id, days, scoresOf(7), note, pet.ownerId, daysAgo(0)],
  );
}
