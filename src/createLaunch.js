import Ionicons from '@expo/vector-icons/Ionicons';
import { applyLanguage } from './i18n/createI18n.js';
import { openSoundSlices } from './store/persistence/persistenceThunks.js';
import { LAUNCH_SLICES } from './store/persistence/storedSlices.js';
import { selectLanguage } from './store/settings/settingsSlice.js';

/**
 * Starts loading what the first screen needs, without waiting for React. The function that it
 * returns gives that first attempt, and then a new one each time.
 */
export function createLaunch(store, i18n) {
  async function attempt() {
    const [damaged] = await Promise.all([
      store.dispatch(openSoundSlices(LAUNCH_SLICES)),
      Ionicons.loadFont(),
    ]);
    await applyLanguage(i18n, selectLanguage(store.getState()));
    return { isDamaged: damaged.length > 0 };
  }

  const started = [attempt()];
  // Its failure is handled once the app asks for it.
  started[0].catch(() => {});
  return () => started.pop() ?? attempt();
}
