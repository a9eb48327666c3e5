import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.jsx';
import Row from '../../components/Row.jsx';
import Screen from '../../components/Screen.jsx';
import SpeakerButton from '../../components/SpeakerButton.jsx';
import { useSpokenPrompt } from '../../hooks/useSpokenPrompt.js';
import PackCards from './PackCards.jsx';

export default function PackListScreen() {
  const { t } = useTranslation();
  const prompt = useSpokenPrompt('packs');
  return (
    <Screen>
      <Row isSpread>
        <AppText>{t('welcome.packsHint')}</AppText>
        <SpeakerButton {...prompt} />
      </Row>
      <PackCards />
    </Screen>
  );
}
