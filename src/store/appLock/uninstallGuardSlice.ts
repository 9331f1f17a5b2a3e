import { createSlice } from '@reduxjs/toolkit';

export const uninstallGuardSlice = createSlice({
  name: 'uninstallGuard',
  initialState: {},
  reducers: {},
});
