import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { applyLanguage } from '../i18n/createI18n.js';
import { selectLanguage, settingsChanged } from '../store/settings/settingsSlice.js';

export function useLanguage() {
  const dispatch = useDispatch();
  const { i18n } = useTranslation();
  const language = useSelector(selectLanguage);
  return {
    language,
    /** Whether any of the interface text is a machine draft. */
    isDraft: Boolean(i18n.getResource(language, 'translation', 'meta.isDraft')),
    async chooseLanguage(chosen) {
      await applyLanguage(i18n, chosen);
      dispatch(settingsChanged({ language: chosen }));
    },
  };
}
