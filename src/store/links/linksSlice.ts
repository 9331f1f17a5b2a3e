import { createSlice } from '@reduxjs/toolkit';

export const linksSlice = createSlice({ name: 'links', initialState: {}, reducers: {} });
