import { availableParallelism } from 'node:os';

/** Each worker runs its own servers, and PostgreSQL's default `max_connections` is 100. */
export const WORKER_COUNT = Math.min(availableParallelism(), 4);
