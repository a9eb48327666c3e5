import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText.jsx';
import Banner from '../../components/Banner.jsx';
import Button from '../../components/Button.jsx';
import IconButton from '../../components/IconButton.jsx';
import Logo from '../../components/Logo.jsx';
import Notice from '../../components/Notice.jsx';
import Row from '../../components/Row.jsx';
import Screen from '../../components/Screen.jsx';
import SpeakerButton from '../../components/SpeakerButton.jsx';
import { colors } from '../../constants/colors.js';
import { target } from '../../constants/layout.js';
import { useLanguage } from '../../hooks/useLanguage.js';
import { useSpokenPrompt } from '../../hooks/useSpokenPrompt.js';
import { settingsChanged } from '../../store/settings/settingsSlice.js';
import PackCards from './PackCards.jsx';

export default function PackChoiceScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isDraft } = useLanguage();
  const prompt = useSpokenPrompt('packs');

  function finish() {
    dispatch(settingsChanged({ hasFinishedWelcome: true }));
    navigation.reset({ routes: [{ name: 'Home' }] });
  }

  const banner = (
    <Banner>
      <Row isSpread>
        <IconButton
          icon="arrow-back"
          label={t('common.back')}
          color={colors.lime}
          onPress={() => navigation.goBack()}
        />
        <Logo size={target.large} />
        <SpeakerButton {...prompt} />
      </Row>
      <AppText role="heading" variant="title" color={colors.lime} isCentered>
        {t('welcome.choosePacks')}
      </AppText>
      <AppText color={colors.onDark} isCentered>
        {t('welcome.packsHint')}
      </AppText>
    </Banner>
  );

  return (
    <Screen
      banner={banner}
      footer={<Button isLarge icon="arrow-forward" label={t('common.continue')} onPress={finish} />}
    >
      <PackCards />
      {isDraft && (
        <Notice
          title={t('welcome.draftNotice')}
          message={t('welcome.draftNotice', { lng: 'fr' })}
        />
      )}
    </Screen>
  );
}
