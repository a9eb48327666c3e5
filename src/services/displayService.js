import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, PixelRatio } from 'react-native';

export const displayService = {
  fontScale: () => PixelRatio.getFontScale(),
  /** Android refuses while the app has no screen, when there is nothing to keep on. */
  keepOn: (shouldStayOn) =>
    (shouldStayOn ? activateKeepAwakeAsync('nuku') : deactivateKeepAwake('nuku')).catch(() => {}),
  /** Tells whether the app is in front, at each change. */
  watch(onChange) {
    const subscription = AppState.addEventListener('change', (state) =>
      onChange(state === 'active'),
    );
    return () => subscription.remove();
  },
};
