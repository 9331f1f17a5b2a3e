import { createSlice } from '@reduxjs/toolkit';

export const smsSlice = createSlice({ name: 'sms', initialState: {}, reducers: {} });
