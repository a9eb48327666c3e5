import { createInstance } from 'i18next';
import french from './locales/fr.json';

const TRANSLATIONS = {
  ee: () => import('./locales/ee.json'),
  kbp: () => import('./locales/kbp.json'),
};

export function createI18n() {
  const i18n = createInstance();
  i18n.init({
    lng: 'fr',
    fallbackLng: 'fr',
    resources: { fr: { translation: french } },
    initAsync: false,
    // React Native draws text as text, so escaping would only show as "&#39;".
    interpolation: { escapeValue: false },
    react: { useSuspense: false },
  });
  return i18n;
}

export async function applyLanguage(i18n, language) {
  if (i18n.language === language) return;
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(language, 'translation', (await TRANSLATIONS[language]()).default);
  }
  await i18n.changeLanguage(language);
}
