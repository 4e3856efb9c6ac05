import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { rootReducer } from '@/services/store';
import type { MemberState } from '@/services/store';

type PhotosState = {
  /** The file URI of each photo's local copy, by photo key. */
  localUris: Record<string, string>;
  /** False until the local copies have been listed at launch. */
  isLoaded: boolean;
  /** True while picked photos are being resized and re-encoded. */
  isProcessing: boolean;
};

const initialState: PhotosState = { localUris: {}, isLoaded: false, isProcessing: false };

const photosSlice = createSlice({
  name: 'photos',
  initialState,
  reducers: {
    addLocalUris(state, { payload }: PayloadAction<Record<string, string>>) {
      Object.assign(state.localUris, payload);
      state.isLoaded = true;
    },
    setProcessing(state, { payload }: PayloadAction<boolean>) {
      state.isProcessing = payload;
    },
  },
}).injectInto(rootReducer);

export const photoActions = photosSlice.actions;

export function selectPhotos(state: MemberState & { photos?: PhotosState }): PhotosState {
  return photosSlice.selectSlice(state);
}
