const STATUS_MS = 200;

/** expo-audio as it behaves on a phone, on Jest's fake clock. `heard` lists [source, from, to]. */
export const speaker = { players: [], heard: [], loadMs: 30, duration: 60, mode: null };

export async function setAudioModeAsync(mode) {
  speaker.mode = mode;
}

export function createAudioPlayer() {
  let listener;
  let source;
  let loading;
  let position = 0;
  let startedAt = null;
  let rate = 1;

  function settle() {
    if (startedAt === null) return;
    const from = position;
    position = player.currentTime;
    startedAt = null;
    if (position > from) speaker.heard.push([source, from, position]);
  }

  const player = {
    isLoaded: false,
    isBuffering: false,
    lockScreen: null,
    get playing() {
      return startedAt !== null;
    },
    get currentTime() {
      return position + (startedAt === null ? 0 : (rate * (Date.now() - startedAt)) / 1000);
    },
    addListener: (event, callback) => (listener = callback),
    replace(next) {
      const wasPlaying = player.playing;
      settle();
      [source, position, player.isLoaded] = [next, 0, false];
      clearTimeout(loading);
      loading = setTimeout(() => {
        player.isLoaded = source !== 'damaged';
        if (wasPlaying) player.play();
        listener({ error: player.isLoaded ? null : 'Source error' });
      }, speaker.loadMs);
    },
    play() {
      // On silent or vibrate, Android ignores play() unless the audio mode says otherwise.
      if (speaker.mode?.playsInSilentMode) startedAt ??= Date.now();
    },
    pause() {
      settle();
      setTimeout(() => listener({}));
    },
    async seekTo(seconds, before = Infinity, after = Infinity) {
      // iOS takes any liberty that the tolerances leave it.
      position = before + after > 0 ? Math.floor(seconds / 5) * 5 : seconds;
    },
    setPlaybackRate(next) {
      const wasPlaying = player.playing;
      settle();
      rate = next;
      if (wasPlaying) player.play();
    },
    setActiveForLockScreen: (isActive, metadata) =>
      (player.lockScreen = isActive ? metadata.title : null),
  };

  setInterval(() => {
    if (!player.playing) return;
    const didJustFinish = player.currentTime >= speaker.duration;
    if (didJustFinish) settle();
    listener({ didJustFinish });
  }, STATUS_MS);
  speaker.players.push(player);
  return player;
}
