import { Platform } from 'react-native';

import type { PushGateway } from '@/services/push/PushGateway';

import { createBrowserGateway } from './browserGateway';
import { createPhoneGateway } from './phoneGateway';

export function createLocalGateway(): PushGateway {
  return Platform.OS === 'web' ? createBrowserGateway() : createPhoneGateway();
}
