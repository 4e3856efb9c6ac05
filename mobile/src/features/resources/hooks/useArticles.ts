import type { Resource } from '@sunpatch/rules/plan/resources';

import { useGuidance } from '@/features/guidance';

/** Undefined until this device has them. */
export function useArticles(): Resource[] | undefined {
  return useGuidance().articles;
}
