import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { ATTEMPT_TRIGGERS, type AttemptTrigger } from '../../services/credential/attemptTrigger';
import type { IntruderPhoto } from '../../services/intruders/photoFiles';
import { masterKeyCreated } from '../session/sessionSlice';

export const storedIntrudersSchema = z.object({
  viewedPhotoIds: z.string().array(),
  /** The trigger of each capture that has not ended. */
  unfinishedTriggers: z.enum(ATTEMPT_TRIGGERS).array(),
});

export type StoredIntruders = z.infer<typeof storedIntrudersSchema>;

interface IntrudersState {
  galleryStatus: 'loading' | 'loaded' | 'failed';
  /** Newest first. */
  photos: IntruderPhoto[];
  viewedPhotoIds: string[];
  /** The photos still to take. The camera works on the first. */
  captureQueue: IntruderPhoto[];
  /** The triggers of the captures during which an earlier process ended. */
  interruptedTriggers: AttemptTrigger[];
}

const initialState: IntrudersState = {
  galleryStatus: 'loading',
  photos: [],
  viewedPhotoIds: [],
  captureQueue: [],
  interruptedTriggers: [],
};

function sortNewestFirst(photos: IntruderPhoto[]): IntruderPhoto[] {
  return [...photos].sort((left, right) => right.takenAtMs - left.takenAtMs);
}

export const intrudersSlice = createSlice({
  name: 'intruders',
  initialState,
  reducers: {
    intrudersLoaded(state, action: PayloadAction<StoredIntruders>) {
      state.viewedPhotoIds = action.payload.viewedPhotoIds;
      state.interruptedTriggers = action.payload.unfinishedTriggers;
    },
    interruptionsLogged(state) {
      state.interruptedTriggers = [];
    },
    galleryLoadStarted(state) {
      state.galleryStatus = 'loading';
    },
    galleryLoaded(state, action: PayloadAction<IntruderPhoto[]>) {
      state.galleryStatus = 'loaded';
      state.photos = sortNewestFirst(action.payload);
    },
    galleryLoadFailed(state) {
      state.galleryStatus = 'failed';
    },
    captureRequested(state, action: PayloadAction<IntruderPhoto>) {
      state.captureQueue.push(action.payload);
    },
    captureEnded(state, { payload: photoId }: PayloadAction<string>) {
      state.captureQueue = state.captureQueue.filter(({ id }) => id !== photoId);
    },
    photoSaved(state, action: PayloadAction<IntruderPhoto>) {
      state.photos = sortNewestFirst([action.payload, ...state.photos]);
    },
    photoViewed(state, { payload: photoId }: PayloadAction<string>) {
      if (!state.viewedPhotoIds.includes(photoId)) {
        state.viewedPhotoIds.push(photoId);
      }
    },
    galleryClosed(state) {
      if (state.galleryStatus === 'loaded') {
        state.viewedPhotoIds = state.photos.map(({ id }) => id);
      }
    },
    photoDeleted(state, { payload: photoId }: PayloadAction<string>) {
      state.photos = state.photos.filter(({ id }) => id !== photoId);
      state.viewedPhotoIds = state.viewedPhotoIds.filter((id) => id !== photoId);
    },
  },
  extraReducers: (builder) => {
    // The files have moved to the archive.
    builder.addCase(masterKeyCreated, (state) => {
      state.photos = [];
      state.viewedPhotoIds = [];
    });
  },
});

export const {
  captureEnded,
  captureRequested,
  galleryClosed,
  galleryLoaded,
  galleryLoadFailed,
  galleryLoadStarted,
  interruptionsLogged,
  intrudersLoaded,
  photoDeleted,
  photoSaved,
  photoViewed,
} = intrudersSlice.actions;
