import { createSlice } from '@reduxjs/toolkit';
import { FIRST_LEARNER } from '../../domain/learn/learners.js';
import { localDataErased } from '../persistence/persistenceThunks.js';

const initialState = { all: [FIRST_LEARNER], currentId: FIRST_LEARNER.id };

export const learnersSlice = createSlice({
  name: 'learners',
  initialState,
  reducers: {
    learnerSaved(state, { payload: learner }) {
      const at = state.all.findIndex(({ id }) => id === learner.id);
      if (at >= 0) {
        state.all[at] = learner;
      } else {
        state.all.push(learner);
        state.currentId = learner.id;
      }
    },
    learnerChosen(state, { payload: learnerId }) {
      state.currentId = learnerId;
    },
    learnerRemoved(state, { payload: learnerId }) {
      const others = state.all.filter(({ id }) => id !== learnerId);
      state.all = others.length ? others : initialState.all;
      if (state.currentId === learnerId) state.currentId = state.all[0].id;
    },
  },
  extraReducers: (builder) => builder.addCase(localDataErased, () => initialState),
});

export const { learnerSaved, learnerChosen, learnerRemoved } = learnersSlice.actions;

export const selectLearners = (state) => state.learners.all;
export const selectLearnerId = (state) => state.learners.currentId;
export const selectLearner = (state) =>
  selectLearners(state).find(({ id }) => id === selectLearnerId(state));
