import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import { readPrompt } from '../store/playback/playbackThunks.js';
import { useVoice } from './useVoice.js';

/** The props of a SpeakerButton that says one of content/builtin/prompts.yaml. */
export function useSpokenPrompt(name, { shouldPlayOnArrival } = {}) {
  const dispatch = useDispatch();
  const { isPlaying, say, stop } = useVoice();
  const play = () => dispatch(readPrompt(name)).then(say);

  const arrive = useEffectEvent(() => shouldPlayOnArrival && play());
  useEffect(() => void arrive(), []);

  return { isSpeaking: isPlaying, onPress: isPlaying ? stop : play };
}
