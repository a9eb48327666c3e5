import { useIsFocused } from '@react-navigation/native';
import { createContext, useCallback, useContext, useRef, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { DOUBLE_TAP_MS } from '../constants/timing.js';
import { resumeSave } from '../domain/games/games.js';
import { selectBestScore, selectSave } from '../store/games/gameSelectors.js';
import { playMove, startGame } from '../store/games/gameThunks.js';
import { selectLearner } from '../store/learners/learnersSlice.js';

export const useBestScore = (game) => useSelector((state) => selectBestScore(state, game));

export const usePlayerName = () => useSelector(selectLearner).name;

/** `state` is undefined for an empty slot, and null for a damaged save. */
export function useSlot({ game, slot, scenario }) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  // The slots stay mounted under a game, and need not be drawn again at each of its turns.
  const save = useSelector(
    (state) => selectSave(state, game, slot),
    (a, b) => !isFocused || a === b,
  );
  return {
    save,
    state: save && resumeSave(save, scenario),
    start: () => dispatch(startGame({ game, slot, scenario })),
  };
}

/** Carries useGame's `isPausing` to the controls that make a move, which show it as disabled. */
export const PauseContext = createContext(false);

export const useIsPausing = () => useContext(PauseContext);

/**
 * The game in a slot. A move shows only once it is stored, so what was seen cannot be replayed.
 * A pause follows, since the next page's button is under the finger that may tap twice.
 */
export function useGame({ game, slot, scenario }) {
  const store = useStore();
  const isLocked = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [turn, setTurn] = useState(() => {
    const save = selectSave(store.getState(), game, slot);
    return { state: save && resumeSave(save, scenario), isPausing: false };
  });

  const play = useCallback(
    (move) => {
      if (isLocked.current) return;
      isLocked.current = true;
      store.dispatch(playMove({ game, slot, scenario }, move)).then(
        (state) => {
          setTurn({ state, isPausing: true });
          setTimeout(() => {
            isLocked.current = false;
            setTurn({ state, isPausing: false });
          }, DOUBLE_TAP_MS);
        },
        () => {
          isLocked.current = false;
          setHasFailed(true);
        },
      );
    },
    [store, game, slot, scenario],
  );

  return { ...turn, play, hasFailed, dismissFailure: () => setHasFailed(false) };
}
