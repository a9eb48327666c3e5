import { SILENCE } from './playbackSlice.js';

// Lines are 600 ms apart. Starting and highlighting a little early keeps first syllables whole.
const LEAD_SECONDS = 0.05;
const LOAD_TIMEOUT_MS = 10000;

const lineAt = (lines, time) =>
  Math.max(
    0,
    lines.findLastIndex(({ cue }) => cue[0] - 2 * LEAD_SECONDS <= time),
  );

/**
 * The app's only voice. Each `speak` replaces the one before, even one that is still loading.
 *
 * A speech is { owner, path, getSource, lines, rate, from, title, onLine, onEnd }. With a `title`
 * it is a lesson: the track plays straight through, also with the screen off. Without one, only
 * the given lines play, in their order, each stopping at its cue's end.
 */
export function createNarrator(audio, report) {
  let opening;
  let isOpen = false;
  let speech = null;
  let loadedPath = null;
  let settleLoad = null;
  let timer;

  function silence() {
    clearTimeout(timer);
    settleLoad?.(false);
    speech = null;
    if (isOpen) audio.pause();
  }

  function stop(outcome = SILENCE) {
    silence();
    if (isOpen) audio.hideFromLockScreen();
    report(outcome);
  }

  function fail(failed) {
    if (speech !== failed) return;
    loadedPath = null;
    // A track that was only being prepared has no owner to tell, and the last report stands.
    if (failed) stop({ ...SILENCE, owner: failed.owner, hasFailed: true });
    else silence();
  }

  function enterLine(index) {
    speech.index = index;
    const line = speech.lines[index];
    report({ lineId: line.id });
    speech.onLine?.(line);
  }

  async function jumpTo(index) {
    const current = speech;
    Object.assign(current, { isSeeking: true, hasStarted: false });
    audio.pause();
    if (index !== current.index) enterLine(index);
    // A lesson's track opens with its spoken title.
    const start = current.title && index === 0 ? 0 : current.lines[index].cue[0];
    await audio.seek(Math.max(0, start - LEAD_SECONDS));
    if (speech !== current) return;
    current.isSeeking = false;
    audio.setRate(current.rate);
    audio.play();
  }

  function finish() {
    const { onEnd } = speech;
    silence();
    // A speech that onEnd starts keeps the lock-screen controls, and with them background audio.
    onEnd?.();
    if (!speech) stop();
  }

  function follow({ hasEnded = false } = {}) {
    clearTimeout(timer);
    const current = speech;
    if (!current || current.isSeeking) return;
    const { lines, title } = current;
    const { time, isPlaying } = audio.read();
    if (title && lineAt(lines, time) !== current.index) enterLine(lineAt(lines, time));

    const next = lines[current.index + 1];
    const turnsAt = title && next ? next.cue[0] - LEAD_SECONDS : lines[current.index].cue[1];
    if (hasEnded || time >= turnsAt) {
      if (next && !title) jumpTo(current.index + 1).catch(() => fail(current));
      else finish();
      return;
    }
    // Lock-screen buttons and phone calls pause and resume the player without asking.
    current.hasStarted ||= isPlaying;
    if (current.hasStarted && isPlaying !== current.isPlaying) {
      current.isPlaying = isPlaying;
      report({ isPlaying });
    }
    if (isPlaying)
      timer = setTimeout(follow, Math.max(15, (1000 * (turnsAt - time)) / current.rate));
  }

  function onStatus(status) {
    if (status.hasFailed) fail(speech);
    else if (settleLoad) {
      if (audio.read().isLoaded) settleLoad(true);
    } else if (speech) follow(status);
    // The end of a phone call, or a headset's button, restarts the player on its own.
    else if (audio.read().isPlaying) audio.pause();
  }

  /** Puts a track in the player, unless a speech other than `forSpeech` has begun meanwhile. */
  async function load({ path, getSource }, forSpeech) {
    opening ??= audio.open(onStatus).catch((error) => {
      opening = undefined;
      throw error;
    });
    const [source] = await Promise.all([getSource(), opening.then(() => (isOpen = true))]);
    if (speech !== forSpeech || loadedPath === path) return;
    settleLoad?.(false);
    await new Promise((resolve) => {
      const timeout = setTimeout(() => fail(forSpeech), LOAD_TIMEOUT_MS);
      settleLoad = (isLoaded) => {
        clearTimeout(timeout);
        settleLoad = null;
        if (isLoaded) loadedPath = path;
        resolve();
      };
      loadedPath = null;
      audio.load(source);
    });
  }

  async function begin(current) {
    await load(current, current);
    if (speech !== current) return;
    if (current.title) audio.showOnLockScreen(current.title);
    else audio.hideFromLockScreen();
    await jumpTo(current.index);
  }

  return {
    async speak({ from = 0, ...request }) {
      silence();
      const current = { ...request, isSeeking: true, isPlaying: true };
      speech = current;
      report({ ...SILENCE, owner: current.owner, isPlaying: true });
      enterLine(from);
      await begin(current).catch(() => fail(current));
    },

    /** Loads a track ahead of a tap, if nothing is speaking. A failure shows when it is played. */
    prepare: (track) => load(track, null).catch(() => {}),

    /** Stops the voice, unless it has passed to another owner. */
    hush(owner) {
      if (speech?.owner === owner) stop();
    },

    setRate(rate) {
      if (!speech) return;
      speech.rate = rate;
      if (!speech.isSeeking) audio.setRate(rate);
    },
  };
}
