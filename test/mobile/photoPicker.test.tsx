import '@/i18n';

import { configureStore } from '@reduxjs/toolkit';
import { act, renderHook } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Provider } from 'react-redux';

import { usePhotoPicker } from '@/features/photos/hooks/usePhotoPicker';
import { useDevice } from '@/services/device/DeviceServices';
import { rootReducer } from '@/services/store';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('@/services/device/DeviceServices', () => ({ useDevice: jest.fn() }));
jest.mock('@/features/photos/services/shelvePhoto', () => ({
  shelvePhoto: async () => 'file:///documents/photos/key.jpg',
  dayTaken: () => null,
}));

const ASSET = { uri: 'file:///cache/pet.jpg' };

/** Calls `pickPhotos(maxCount)`, and returns its result with the picker's final state. */
async function runPicker({ maxCount = 1, isGranted = true } = {}) {
  useDevice.mockReturnValue({
    photoShelf: { askForLibrary: async () => isGranted },
    newId: () => 'key',
  });
  const store = configureStore({ reducer: rootReducer });
  const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
  const { result } = renderHook(usePhotoPicker, { wrapper });
  const photos = await act(() => result.current.pickPhotos(maxCount));
  return { photos, picker: result.current };
}

beforeEach(() => {
  launchImageLibraryAsync.mockReset().mockResolvedValue({ canceled: true, assets: null });
});

test('asks the native picker for at most maxCount images', async () => {
  await runPicker({ maxCount: 4 });
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit: 4,
    }),
  );
});

test('doesn’t open the native picker when permission is denied', async () => {
  await runPicker({ isGranted: false });
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('returns to idle without an error when the picker is cancelled', async () => {
  const { picker } = await runPicker();
  expect(picker).toMatchObject({ isProcessing: false, errorMessage: null });
});

test('returns to idle with an error message when the native picker rejects', async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error('Failed to read picked image'));
  const { picker } = await runPicker();
  expect(picker.isProcessing).toBe(false);
  expect(picker.errorMessage).toMatch(/couldn’t open that photo/);
});

test('truncates a selection larger than maxCount and reports it', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [ASSET, ASSET, ASSET] });
  const { photos, picker } = await runPicker({ maxCount: 2 });
  expect(photos).toHaveLength(2);
  expect(picker.errorMessage).toMatch(/room for 2 more photos/);
});
