import { showLevel, showSentence, showState } from './editorView.js';
import { startTake } from './microphone.js';
import { findUnfinished, isRecordable } from './rules.js';
import { openSentence } from './sentence.js';
import { NOTICES } from './wording.js';

/** What the speaker can do in a unit. Each action changes `state`, and they run one at a time. */
export function createActions(state, { player, leave }) {
  const { unit } = state;
  let stopTake;

  function open(index) {
    const line = unit.lines[index];
    player.pause();
    const sentence = openSentence(state, line);
    history.replaceState(line.key, '');
    Object.assign(state, { index, sentence, failure: null });
    showSentence(state);
  }

  /** Runs a save and says whether it worked. One that fails stays on show, to be tried again. */
  async function attempt(save) {
    try {
      await save();
      state.failure = null;
    } catch ({ message }) {
      state.failure = { message, save };
    }
    return !state.failure;
  }

  const saveDraft = () => state.sentence.saveText('draft');

  async function saveTake() {
    if ((await state.sentence.saveTake()).isSilent) state.notice = NOTICES.silent;
  }

  /** Saves whatever waits, and says whether the sentence can now be left. */
  async function settle() {
    const { sentence, failure } = state;
    if (sentence.isEdited() && sentence.listProblems().length > 0) {
      state.notice = NOTICES.unsavable;
      return false;
    }
    if (failure && !(await attempt(failure.save))) return false;
    if (sentence.isEdited()) await attempt(saveDraft);
    return !sentence.isUnsaved();
  }

  async function goTo(index) {
    if (unit.lines[index] && (await settle())) open(index);
  }

  function cancel() {
    player.pause();
    if (state.microphone !== 'recording') return;
    state.microphone = null;
    stopTake();
  }

  function onLevel(peak, seconds) {
    showLevel(peak, seconds);
    if (seconds < unit.maxTakeSeconds - 1) return;
    cancel();
    state.notice = NOTICES.endless;
    showState(state);
  }

  async function startRecording() {
    if (!(await settle())) return;
    if (!isRecordable(state.sentence.line)) throw new Error(NOTICES.notApproved);
    player.pause();
    state.microphone = 'opening';
    showLevel(0, 0);
    showState(state);
    stopTake = await startTake(onLevel).finally(() => (state.microphone = null));
    state.microphone = 'recording';
  }

  async function finishRecording() {
    state.microphone = null;
    const audio = await stopTake();
    if (!audio?.size) throw new Error(NOTICES.silent);
    state.sentence.holdTake(audio);
    showState(state);
    await attempt(saveTake);
  }

  return {
    open,
    goTo,
    cancel,
    retry: settle,
    previous: () => goTo(state.index - 1),
    next: () => goTo(state.index + 1),
    back: async () => (await settle()) && leave(),
    record: () => (state.microphone ? finishRecording() : startRecording()),

    async autosave() {
      const { sentence } = state;
      if (sentence.isEdited() && sentence.listProblems().length === 0) await settle();
    },

    async approve() {
      const { sentence } = state;
      if (sentence.listProblems().length > 0) {
        throw new Error(sentence.isEdited() ? NOTICES.unsavable : NOTICES.unapprovable);
      }
      const seen = sentence.typed;
      // Tried again after more typing, the approval would cover words that it was not given for.
      await attempt(() => sentence.saveText(sentence.typed === seen ? 'approved' : 'draft'));
    },

    listen() {
      if (!player.paused) return player.pause();
      player.src = state.sentence.takeUrl();
      // A take that cannot be played is reported by the player's error event.
      player.play().catch(() => {});
    },

    async unfinished() {
      if (!(await settle())) return;
      const index = findUnfinished(unit.lines, state.index);
      if (index < 0) leave();
      else if (index === state.index) state.notice = NOTICES.lastUnfinished;
      else open(index);
    },

    discard() {
      state.sentence.discard();
      open(state.index);
    },
  };
}
