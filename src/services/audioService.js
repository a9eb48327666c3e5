import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

const AUDIO_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMix',
};

// One player for the life of the app: Android stalls after a few dozen have been made.
let player;

export const audioService = {
  /** Makes the player. `onStatus` also fires with the screen off, when timers do not. */
  async open(onStatus) {
    await setAudioModeAsync(AUDIO_MODE);
    player = createAudioPlayer(null, { updateInterval: 200, keepAudioSessionActive: true });
    player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) =>
      onStatus({ hasEnded: Boolean(didJustFinish), hasFailed: Boolean(error) }),
    );
  },
  read: () => ({
    isLoaded: player.isLoaded,
    isPlaying: player.playing || player.isBuffering,
    time: player.currentTime,
  }),
  load: (source) => player.replace(source),
  play: () => player.play(),
  pause: () => player.pause(),
  // Without the two tolerances iOS lands anywhere near the time.
  seek: (seconds) => player.seekTo(seconds, 0, 0),
  setRate: (rate) => player.setPlaybackRate(rate, 'high'),
  // Android ends background audio after about three minutes unless these controls are shown.
  showOnLockScreen(title) {
    // A video leaves iOS mixing the app's sound with others', which rules these controls out.
    if (Platform.OS === 'ios') setAudioModeAsync(AUDIO_MODE).catch(() => {});
    player.setActiveForLockScreen(
      true,
      { title, artist: 'Nuku' },
      { showSeekBackward: true, showSeekForward: true },
    );
  },
  hideFromLockScreen: () => player.setActiveForLockScreen(false),
};
