import { Refusal, REFUSAL_STATUS } from '@sunpatch/rules/refusals';
import type { ErrorHandler } from 'hono';
import type { Logger } from 'pino';

/** What the member is told about an error. Anything unexpected is logged, and never quoted. */
export function toRefusal(fault: unknown, log: Logger): Refusal {
  if (fault instanceof Refusal) return fault;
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
