import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useId } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectPlayback } from '../store/playback/playbackSlice.js';
import { hush, speak } from '../store/playback/playbackThunks.js';

/** A component's turn at the narrator. Its voice stops when it unmounts or its screen is left. */
export function useVoice() {
  const owner = useId();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const playback = useSelector((state) => selectPlayback(state, owner));
  const stop = useCallback(() => dispatch(hush(owner)), [dispatch, owner]);
  useFocusEffect(useCallback(() => stop, [stop]));

  function start(createThunk) {
    if (navigation.isFocused()) dispatch(createThunk(owner));
  }

  return { ...playback, start, stop, say: (speech) => start(() => speak({ ...speech, owner })) };
}
