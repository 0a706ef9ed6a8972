import { createSlice } from '@reduxjs/toolkit';

export const contactMatchesSlice = createSlice({ name: 'contactMatches', initialState: {}, reducers: {} });
