import { createSlice } from '@reduxjs/toolkit';

export const hardwareSlice = createSlice({ name: 'hardware', initialState: {}, reducers: {} });
