import Constants from 'expo-constants';

import { startApp } from '@/providers/startApp';
import { phoneServices } from '@/services/device/phoneServices';

startApp(phoneServices(Constants.expoConfig?.extra?.apiUrl as string));
