import LanguageLabels from '../../components/LanguageLabels.jsx';
import { useLanguage } from '../../hooks/useLanguage.js';

/** Scenarios are in French, whatever the language of the interface. */
export default function FrenchLabel() {
  return <LanguageLabels isFrenchFallback={useLanguage().language !== 'fr'} />;
}
