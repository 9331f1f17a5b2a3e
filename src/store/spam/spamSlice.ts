import { createSlice } from '@reduxjs/toolkit';

export const spamSlice = createSlice({ name: 'spam', initialState: {}, reducers: {} });
