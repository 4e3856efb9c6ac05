import { Refusal, REFUSAL_STATUS } from '@sunpatch/rules/refusals';
import type { ErrorHandler } from 'hono';
import type { Logger } from 'pino';

import { isDatabaseOutage, isMissingParent } from '../db/outage';
import { isMissingFile, isStorageFault } from '../media/store';
import { TOOK_TOO_LONG } from './limitTime';

const OUTAGES = [
  {
    part: 'database',
    explains: isDatabaseOutage,
    message: 'Sunpatch can’t reach its database just now. Please try again in a moment.',
  },
  {
    part: 'storage',
    explains: isStorageFault,
    message: 'Sunpatch can’t reach its photo storage just now. Please try again in a moment.',
  },
  {
    part: 'request',
    explains: (fault: unknown) => fault === TOOK_TOO_LONG,
    message: 'That took too long on our side. Please try again in a moment.',
  },
];

/** What the member is told about an error. Anything unexpected is logged, and never quoted. */
export function toRefusal(fault: unknown, log: Logger): Refusal {
  if (fault instanceof Refusal) return fault;
  if (isMissingFile(fault) || isMissingParent(fault)) {
    log.warn({ fault }, 'file or row missing');
    return Refusal.notFound();
  }
  const outage = OUTAGES.find(({ explains }) => explains(fault));
  if (outage) {
    log.error({ fault, part: outage.part }, 'unavailable');
    return new Refusal('unavailable', outage.message, { retryAfterSeconds: 5 });
  }
  log.error({ fault }, 'unexpected fault');
  return new Refusal('server_fault', 'Something went wrong on our side. Please try again.');
}

export function answerError(log: Logger): ErrorHandler {
  return (error, c) => {
    const refusal = toRefusal(error, log);
    const { retryAfterSeconds } = refusal.details;
    if (retryAfterSeconds) c.header('Retry-After', String(retryAfterSeconds));
    return c.json({ error: refusal.toJSON() }, REFUSAL_STATUS[refusal.code]);
  };
}
