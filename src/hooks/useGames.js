import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { resumeSave } from '../domain/games/games.js';
import { selectBestScore, selectSave } from '../store/games/gameSelectors.js';
import { playMove, startGame } from '../store/games/gameThunks.js';
import { selectLearner } from '../store/learners/learnersSlice.js';
import { readPackJson } from '../store/packs/packThunks.js';
import { useLoad } from './useLoad.js';

/** Reads the scenario files of the games pack, which are named by game. */
export function useScenarios(fileNames) {
  const dispatch = useDispatch();
  return useLoad(
    useCallback(async () => {
      const read = async ([game, name]) => [game, await dispatch(readPackJson(name))];
      return Object.fromEntries(await Promise.all(Object.entries(fileNames).map(read)));
    }, [dispatch, fileNames]),
  );
}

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

/** The game in a slot. A move shows only once it is stored, so what was seen cannot be replayed. */
export function useGame({ game, slot, scenario }) {
  const store = useStore();
  const isSaving = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [state, setState] = useState(() => {
    const save = selectSave(store.getState(), game, slot);
    return save && resumeSave(save, scenario);
  });

  function play(move) {
    if (isSaving.current) return;
    isSaving.current = true;
    store
      .dispatch(playMove({ game, slot, scenario }, move))
      .then(setState, () => setHasFailed(true))
      .finally(() => {
        isSaving.current = false;
      });
  }

  return { state, play, hasFailed, dismissFailure: () => setHasFailed(false) };
}
