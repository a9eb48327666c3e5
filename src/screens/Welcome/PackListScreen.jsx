import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import Row from '../../components/Row.jsx';
import Screen from '../../components/Screen.jsx';
import SpeakerButton from '../../components/SpeakerButton.jsx';
import { useSpokenPrompt } from '../../hooks/useSpokenPrompt.js';
import PackCards from './PackCards.jsx';

export default function PackListScreen({ navigation }) {
  const { t } = useTranslation();
  const prompt = useSpokenPrompt('packs');
  const footer = (
    <Button
      isLarge
      icon="arrow-forward"
      label={t('common.continue')}
      onPress={() => navigation.goBack()}
    />
  );
  return (
    <Screen footer={footer}>
      <Row isSpread>
        <AppText>{t('welcome.packsHint')}</AppText>
        <SpeakerButton {...prompt} />
      </Row>
      <PackCards />
    </Screen>
  );
}
