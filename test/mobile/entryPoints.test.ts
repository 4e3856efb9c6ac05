import { AppRegistry } from 'react-native';

// jest-expo has no mock of this package's Android-only native modules.
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));

// This module connects to Metro's development server.
jest.mock('@expo/metro-runtime', () => ({}));

test.each(['mobile/index.ts', 'dev/app/index.ts'])(
  '%s registers the root component without browser globals',
  (entryPath) => {
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockClear();

    jest.requireActual(`../../${entryPath}`);

    expect(registerComponent).toHaveBeenCalledWith('main', expect.any(Function));
  },
);
