import { useRecord } from '@/sync';

export function useBreathingLimit(petId: string): number | undefined {
  return useRecord('breathingLimit', { petId }).record?.rate;
}
