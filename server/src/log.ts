import { DrizzleQueryError } from 'drizzle-orm';
import { pino } from 'pino';
import type { DestinationStream, Logger } from 'pino';

/** The driver's own error. Drizzle's wrapper quotes the query's parameters. */
export function rootFault(error: unknown): Error & { code?: string } {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof Error ? cause : new Error('Something other than an error was thrown');
}

// An error's message can quote an address or a member's words, so only its kind and place are kept.
function describeFault(error: unknown): object {
  const { name, code, message, stack = '', cause } = rootFault(error);
  const frames = stack.replace(message, '').split('\n').slice(1, 9);
  const inner = cause instanceof Error ? rootFault(cause) : undefined;
  return {
    name,
    code,
    cause: inner?.code ?? inner?.name,
    frames: frames.map((frame) => frame.trim()),
  };
}

/** Log an error under `fault`, which leaves out its message. */
export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { fault: describeFault } }, destination);
}
