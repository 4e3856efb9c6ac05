import { renderHook } from '@testing-library/react-native';

import { useClearCachesOnPetRemoval } from '@/features/photos/hooks/useClearCachesOnPetRemoval';
import { useDevice } from '@/services/device/DeviceServices';
import { useRecords } from '@/sync';

jest.mock('@/services/device/DeviceServices', () => ({ useDevice: jest.fn() }));
jest.mock('@/sync', () => ({ useRecords: jest.fn() }));

function setPetIds(petIds) {
  useRecords.mockReturnValue({ records: petIds.map((petId) => ({ petId })) });
}

let clearCaches, hook;
beforeEach(() => {
  clearCaches = jest.fn().mockResolvedValue();
  useDevice.mockReturnValue({ photoShelf: { clearCaches } });
  setPetIds(['a', 'b']);
  hook = renderHook(useClearCachesOnPetRemoval);
});

test('clears the caches when a pet is removed', () => {
  setPetIds(['a']);
  hook.rerender();
  expect(clearCaches).toHaveBeenCalledTimes(1);
});

test('keeps the caches when a pet is added', () => {
  setPetIds(['a', 'b', 'c']);
  hook.rerender();
  expect(clearCaches).not.toHaveBeenCalled();
});
