import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PermissionKind, PermissionStatus } from '../../ports/permissions';

/** A permission that the platform lacks has no entry. */
export type PermissionStatuses = Partial<Record<PermissionKind, PermissionStatus>>;

const initialState: PermissionStatuses = {};

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    permissionsChecked(state, action: PayloadAction<PermissionStatuses>) {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectPermissionStatus: (state, kind: PermissionKind) => state[kind],
    selectIsPermissionGranted: (state, kind: PermissionKind) => state[kind] === 'granted',
    /** False for a permission that the platform lacks. */
    selectIsPermissionMissing: (state, kind: PermissionKind) =>
      state[kind] === 'denied' || state[kind] === 'blocked',
  },
});

export const { permissionsChecked } = permissionsSlice.actions;
export const { selectIsPermissionGranted, selectIsPermissionMissing, selectPermissionStatus } =
  permissionsSlice.selectors;
