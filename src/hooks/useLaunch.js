import { loadAsync } from 'expo-font';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { fonts } from '../constants/typography.js';
import { applyLanguage } from '../i18n/createI18n.js';
import { watchConnection } from '../store/device/deviceThunks.js';
import { openSlices } from '../store/persistence/persistenceThunks.js';
import { LAUNCH_SLICES } from '../store/persistence/storedSlices.js';
import { selectHasFinishedWelcome, selectLanguage } from '../store/settings/settingsSlice.js';
import { useLoad } from './useLoad.js';

const FONT_FILES = {
  [fonts.regular]: require('../../assets/fonts/NotoSans-Regular.ttf'),
  [fonts.bold]: require('../../assets/fonts/NotoSans-Bold.ttf'),
};

/** Loads what the first screen needs. The value is that screen's route. */
export function useLaunch() {
  const store = useStore();
  const { i18n } = useTranslation();
  const launch = useLoad(
    useCallback(async () => {
      await Promise.all([store.dispatch(openSlices(LAUNCH_SLICES)), loadAsync(FONT_FILES)]);
      await applyLanguage(i18n, selectLanguage(store.getState()));
      return selectHasFinishedWelcome(store.getState()) ? 'Home' : 'LanguageChoice';
      // react-i18next hands out a new wrapper of the same instance for each language.
      // eslint-disable-next-line react-hooks/exhaustive-deps
    }, [store]),
  );

  useEffect(
    () => (launch.value ? store.dispatch(watchConnection()) : undefined),
    [launch.value, store],
  );
  return launch;
}
