import { createSlice } from '@reduxjs/toolkit';

export const batterySlice = createSlice({ name: 'battery', initialState: {}, reducers: {} });
