import { Refusal, REFUSAL_STATUS } from '@sunpatch/rules/refusals';
import type { RefusalBody } from '@sunpatch/rules/refusals';

import { i18n } from '@/i18n';

export function isRefusalBody(value: unknown): value is RefusalBody {
  const { code, message } = (value ?? {}) as Partial<RefusalBody>;
  return typeof message === 'string' && typeof code === 'string' && code in REFUSAL_STATUS;
}

/** Any failure as something to show. One that nobody foresaw is also reported. */
export function refusalOf(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (isRefusalBody(error)) return Refusal.from(error);
  console.error(error);
  return new Refusal('server_fault', i18n.t('common.fault'));
}
