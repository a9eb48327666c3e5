import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { fonts } from './constants/typography.js';
import { applyLanguage } from './i18n/createI18n.js';
import { openSlices } from './store/persistence/persistenceThunks.js';
import { LAUNCH_SLICES } from './store/persistence/storedSlices.js';
import { selectLanguage } from './store/settings/settingsSlice.js';

const FONT_FILES = {
  [fonts.regular]: require('../assets/fonts/NotoSans-Regular.ttf'),
  [fonts.bold]: require('../assets/fonts/NotoSans-Bold.ttf'),
  ...Ionicons.font,
};

/**
 * Starts loading what the first screen needs, without waiting for React. The function that it
 * returns gives that first attempt, and then a new one each time.
 */
export function createLaunch(store, i18n) {
  async function attempt() {
    await Promise.all([store.dispatch(openSlices(LAUNCH_SLICES)), loadAsync(FONT_FILES)]);
    await applyLanguage(i18n, selectLanguage(store.getState()));
  }

  const started = [attempt()];
  // Its failure is handled once the app asks for it.
  started[0].catch(() => {});
  return () => started.pop() ?? attempt();
}
