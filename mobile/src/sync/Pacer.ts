import { MINUTE_MS } from '@sunpatch/rules/durations';
import type { Refusal } from '@sunpatch/rules/refusals';

const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 30_000;
const IDLE_MS = 5 * MINUTE_MS;

// Long enough for the screen to draw a save before the exchange begins.
const SETTLE_MS = 50;

/** Decides when to sync: soon after being woken, less and less often while it fails. */
export class Pacer {
  private readonly work: () => Promise<Refusal | null>;
  private state: 'stopped' | 'waiting' | 'woken' | 'working' | 'wokenWhileWorking' = 'stopped';
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;

  constructor(work: () => Promise<Refusal | null>) {
    this.work = work;
  }

  start(): void {
    if (this.state === 'stopped') this.wait('woken', SETTLE_MS);
  }

  stop(): void {
    this.state = 'stopped';
    clearTimeout(this.timer);
  }

  wake(): void {
    if (this.state === 'working') this.state = 'wokenWhileWorking';
    if (this.state === 'waiting') this.wait('woken', SETTLE_MS);
  }

  private wait(state: 'waiting' | 'woken', ms: number): void {
    this.state = state;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.state = 'working';
      void this.work().then((trouble) => this.planNext(trouble));
    }, ms);
  }

  private planNext(trouble: Refusal | null): void {
    this.failures = trouble ? this.failures + 1 : 0;
    if (this.state === 'wokenWhileWorking') return this.wait('woken', SETTLE_MS);
    if (this.state !== 'working') return;
    const backoff =
      Math.min(FIRST_RETRY_MS * 2 ** (this.failures - 1), LONGEST_RETRY_MS) *
      (1 + Math.random() / 2);
    const asked = (trouble?.details.retryAfterSeconds ?? 0) * 1_000;
    this.wait('waiting', trouble ? Math.max(backoff, asked) : IDLE_MS);
  }
}
