import { useTranslation } from 'react-i18next';
import Pill from './Pill.jsx';
import Row from './Row.jsx';

/** Says where content is not what the chosen language promises: French, a draft, another voice. */
export default function LanguageLabels({ isFrenchFallback, isDraft, voiceLanguages = [] }) {
  const { t } = useTranslation();
  if (!isFrenchFallback && !isDraft && voiceLanguages.length === 0) return null;
  return (
    <Row shouldWrap>
      {isFrenchFallback && <Pill icon="language" label={t('common.inFrench')} />}
      {isDraft && <Pill tone="warning" icon="pencil" label={t('common.draft')} />}
      {voiceLanguages.map((language) => (
        <Pill key={language} icon="volume-high" label={t(`packs.voice.${language}`)} />
      ))}
    </Row>
  );
}
