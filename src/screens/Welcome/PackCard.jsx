import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.jsx';
import LanguageLabels from '../../components/LanguageLabels.jsx';
import Notice from '../../components/Notice.jsx';
import PackDownload from '../../components/PackDownload.jsx';
import { LANGUAGE_NAMES } from '../../constants/languages.js';
import { TOPIC_ICONS } from '../../constants/topics.js';
import { usePackDownload } from '../../hooks/usePacks.js';

export default function PackCard({ id, language, isPartlyHeld }) {
  const { t } = useTranslation();
  const download = usePackDownload(id);
  const { pack } = download;
  if (!pack) return null;
  const isOtherLanguage = pack.kind === 'module' && pack.language !== language;
  return (
    <Card
      testID={`pack-${id}`}
      icon={TOPIC_ICONS[pack.topic] ?? 'game-controller'}
      title={pack.kind === 'game' ? t('home.games') : pack.title}
      pill={isOtherLanguage && { icon: 'language', label: LANGUAGE_NAMES[pack.language] }}
    >
      <LanguageLabels
        isFrenchFallback={language !== 'fr' && (pack.textLanguage ?? pack.language) === 'fr'}
        isDraft={pack.isDraft}
        voiceLanguages={pack.voiceLanguages}
      />
      {isPartlyHeld && <Notice message={t('packs.shared')} />}
      <PackDownload {...download} />
    </Card>
  );
}
