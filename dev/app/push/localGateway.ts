import type { PushGateway } from '@/services/push/PushGateway';

export function createLocalGateway(): PushGateway | undefined {
  return undefined;
}
