import { locateFile, readBuiltIn } from '../lessons/contentThunks.js';
import { selectSpeechRate, settingsChanged } from '../settings/settingsSlice.js';

/** Has the narrator speak. See narrator.js for a speech's fields. */
export const speak =
  (speech) =>
  (dispatch, getState, { narrator }) => {
    // A pack built before its narration has text and no track.
    if (!speech.path) return;
    narrator.speak({
      ...speech,
      rate: selectSpeechRate(getState()),
      getSource: () => dispatch(locateFile(speech.path)),
    });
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
