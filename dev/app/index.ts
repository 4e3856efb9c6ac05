import '@expo/metro-runtime';

import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { startApp } from '@/providers/startApp';
import { phoneServices } from '@/services/device/phoneServices';

import { browserStandIns } from './browser';
import { configureBrowserPage } from './browser/page';
import { createLocalGateway } from './push/localGateway';

const inBrowser = Platform.OS === 'web';

// The API runs on the machine that serves the app.
const host = inBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
const phone = phoneServices(`http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`);

if (inBrowser) configureBrowserPage();
startApp({ ...phone, ...(inBrowser && browserStandIns(phone)), push: createLocalGateway() });
