import { Refusal } from '@sunpatch/rules/refusals';
import { create, isAxiosError } from 'axios';
import type { AxiosInstance } from 'axios';

import { i18n } from '@/i18n';
import { isRefusalBody } from '@/utils/refusalOf';

const PATIENCE_MS = 20_000;

export function bearer(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

// A proxy's or a hotel network's answer is not our server's verdict, so it counts as no answer.
function toRefusal(error: unknown): Refusal {
  const body = isAxiosError<{ error?: unknown }>(error) ? error.response?.data?.error : undefined;
  return isRefusalBody(body)
    ? Refusal.from(body)
    : new Refusal('unreachable', i18n.t('common.unreachable'));
}

/** Every failure of a call made with it is a `Refusal`. */
export function createClient(
  baseURL: string,
  token: string | null = null,
  onSignedOut?: () => void,
): AxiosInstance {
  const client = create({
    baseURL,
    timeout: PATIENCE_MS,
    headers: bearer(token),
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    const refusal = toRefusal(error);
    if (refusal.code === 'signed_out') onSignedOut?.();
    throw refusal;
  });
  return client;
}
