import { createSlice } from '@reduxjs/toolkit';

export const gamesSlice = createSlice({
  name: 'games',
  initialState: { saves: {}, bestScores: {} },
  reducers: {},
});
