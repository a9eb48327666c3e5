import { useDispatch } from 'react-redux';
import { readPrompt } from '../store/playback/playbackThunks.js';
import { useVoice } from './useVoice.js';

/** The props of a SpeakerButton that says one of content/builtin/prompts.yaml. */
export function useSpokenPrompt(name) {
  const dispatch = useDispatch();
  const { isPlaying, say, stop } = useVoice();
  return {
    isSpeaking: isPlaying,
    onPress: isPlaying ? stop : () => dispatch(readPrompt(name)).then(say),
  };
}
