import { createSlice } from '@reduxjs/toolkit';

export const forumSlice = createSlice({ name: 'forum', initialState: {}, reducers: {} });
