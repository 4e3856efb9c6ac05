import type { ExpoConfig } from 'expo/config';
import { readFileSync } from 'node:fs';

const { expo } = JSON.parse(readFileSync('../mobile/app.json', 'utf8')) as { expo: ExpoConfig };

const config: ExpoConfig = {
  ...expo,
  platforms: ['ios', 'android', 'web'],
  android: {
    ...expo.android,
    // Without it, the local gateway's reminders use inexact alarms on Android 12 and later.
    permissions: [...(expo.android?.permissions ?? []), 'android.permission.SCHEDULE_EXACT_ALARM'],
  },
  web: { favicon: '../mobile/assets/mark.png' },
};

export default config;
