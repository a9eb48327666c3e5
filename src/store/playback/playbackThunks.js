import { locateFile, readBuiltIn } from '../lessons/contentThunks.js';
import { selectSpeechRate, settingsChanged } from '../settings/settingsSlice.js';

const trackAt = (path, dispatch) => ({ path, getSource: () => dispatch(locateFile(path)) });

/** Has the narrator speak: see narrator.js. A pack built before its narration has no track. */
export const speak =
  (speech) =>
  (dispatch, getState, { narrator }) => {
    const rate = selectSpeechRate(getState());
    if (speech.path) narrator.speak({ ...speech, ...trackAt(speech.path, dispatch), rate });
  };

export const prepareTrack =
  (path) =>
  (dispatch, getState, { narrator }) => {
    if (path) narrator.prepare(trackAt(path, dispatch));
  };

export const hush =
  (owner) =>
  (dispatch, getState, { narrator }) =>
    narrator.hush(owner);

export const changeSpeechRate =
  (speechRate) =>
  (dispatch, getState, { narrator }) => {
    dispatch(settingsChanged({ speechRate }));
    narrator.setRate(speechRate);
  };

export const readPrompt = (name) => async (dispatch) => {
  const { prompts } = await dispatch(readBuiltIn());
  return { path: prompts.audioPath, lines: [prompts.lines[name]] };
};
