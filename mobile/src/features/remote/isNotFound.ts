import { isRefusalBody } from '@/utils/refusalOf';

export function isNotFound(error: unknown): boolean {
  return isRefusalBody(error) && error.code === 'not_found';
}
