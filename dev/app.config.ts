import type { ExpoConfig } from 'expo/config';
import { readFileSync } from 'node:fs';

const { expo } = JSON.parse(readFileSync('../mobile/app.json', 'utf8')) as { expo: ExpoConfig };

const config: ExpoConfig = {
  ...expo,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../mobile/assets/mark.png' },
};

export default config;
