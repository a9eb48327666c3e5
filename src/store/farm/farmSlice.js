import { createSlice } from '@reduxjs/toolkit';

export const farmSlice = createSlice({ name: 'farm', initialState: { cycles: {} }, reducers: {} });
