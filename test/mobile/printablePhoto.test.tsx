import '@/i18n';

import { configureStore } from '@reduxjs/toolkit';
import { renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { usePrintablePhoto } from '@/features/photos/hooks/usePrintablePhoto';
import { useDevice } from '@/services/device/DeviceServices';
import { rootReducer } from '@/services/store';

jest.mock('@/services/device/DeviceServices', () => ({ useDevice: jest.fn() }));
jest.mock('@/services/session/hooks', () => ({ useMemberTools: () => ({ token: 'token' }) }));
jest.mock('@/features/photos/services/redraw', () => ({
  formatFor: async () => 'jpeg',
  redraw: async () => ({ base64: '', width: 1, height: 1 }),
}));

test('encoding a photo at two sizes downloads it once', async () => {
  const download = jest.fn().mockResolvedValue('file:///cache/photos/key.jpg');
  useDevice.mockReturnValue({ photoShelf: { findCached: async () => null, download } });
  const store = configureStore({ reducer: rootReducer });
  const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
  const encodePhoto = renderHook(usePrintablePhoto, { wrapper }).result.current;

  await encodePhoto('key', 1600);
  await encodePhoto('key', 800);

  expect(download).toHaveBeenCalledTimes(1);
});
