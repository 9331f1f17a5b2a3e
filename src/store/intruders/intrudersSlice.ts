import { createSlice } from '@reduxjs/toolkit';

export const intrudersSlice = createSlice({ name: 'intruders', initialState: {}, reducers: {} });
