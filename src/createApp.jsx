import { StatusBar } from 'expo-status-bar';
import { useSyncExternalStore } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { FontScaleContext } from './components/largeText.js';
import { createLaunch } from './createLaunch.js';
import { ServicesContext } from './hooks/useServices.js';
import { createI18n } from './i18n/createI18n.js';
import AppNavigator from './navigation/AppNavigator.jsx';
import { createAppStore } from './store/createAppStore.js';

/** The whole app as one component, running on the services that an entry point chose. */
export function createApp(services) {
  const store = createAppStore(services);
  const i18n = createI18n();
  const launch = createLaunch(store, i18n);

  return function Nuku() {
    // The text size is set outside the app, so it is read again at each return.
    const fontScale = useSyncExternalStore(services.display.watch, services.display.fontScale);
    return (
      <ServicesContext value={services}>
        <Provider store={store}>
          <I18nextProvider i18n={i18n}>
            <StatusBar style="light" />
            <FontScaleContext value={fontScale}>
              <AppNavigator launch={launch} />
            </FontScaleContext>
          </I18nextProvider>
        </Provider>
      </ServicesContext>
    );
  };
}
