import LanguageLabels from '../../components/LanguageLabels.jsx';
import Pill from '../../components/Pill.jsx';
import Row from '../../components/Row.jsx';
import { LANGUAGE_NAMES } from '../../constants/languages.js';
import { useLanguage } from '../../hooks/useLanguage.js';

/** Names an item's language when it is not the chosen one. */
export default function ItemLanguage({ pack }) {
  const { language } = useLanguage();
  if (pack.language === language) return null;
  if (pack.type === 'video') return <LanguageLabels voiceLanguages={[pack.language]} />;
  if (pack.language === 'fr') return <LanguageLabels isFrenchFallback />;
  return (
    <Row>
      <Pill icon="language" label={LANGUAGE_NAMES[pack.language]} />
    </Row>
  );
}
