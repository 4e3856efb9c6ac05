import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { rootReducer } from '@/services/store';
import type { MemberState } from '@/services/store';

type PhotosState = {
  /** The address of each photo that this device holds its own copy of, by key. */
  copies: Record<string, string>;
  /** False until the shelf has been read at launch. */
  listed: boolean;
};

const photosSlice = createSlice({
  name: 'photos',
  initialState: { copies: {}, listed: false } as PhotosState,
  reducers: {
    shelved(state, { payload }: PayloadAction<Record<string, string>>) {
      Object.assign(state.copies, payload);
      state.listed = true;
    },
  },
}).injectInto(rootReducer);

export const photoActions = photosSlice.actions;

export function selectPhotos(state: MemberState & { photos?: PhotosState }): PhotosState {
  return photosSlice.selectSlice(state);
}
