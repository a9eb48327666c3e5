import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Banner from '../../components/Banner.jsx';
import Card from '../../components/Card.jsx';
import Logo from '../../components/Logo.jsx';
import Row from '../../components/Row.jsx';
import Screen from '../../components/Screen.jsx';
import SpeakerButton from '../../components/SpeakerButton.jsx';
import { colors } from '../../constants/colors.js';
import { LANGUAGE_NAMES } from '../../constants/languages.js';
import { useLanguage } from '../../hooks/useLanguage.js';
import { useSpokenPrompt } from '../../hooks/useSpokenPrompt.js';

export default function LanguageChoiceScreen({ navigation }) {
  const { t } = useTranslation();
  const { chooseLanguage } = useLanguage();
  const prompt = useSpokenPrompt('language');

  async function choose(language) {
    await chooseLanguage(language);
    navigation.navigate('PackChoice');
  }

  const banner = (
    <Banner>
      <View style={styles.brand}>
        <Logo size={112} />
        <AppText role="heading" variant="display" color={colors.lime}>
          Nuku
        </AppText>
        <AppText color={colors.onDark} isCentered>
          {t('welcome.tagline')}
        </AppText>
      </View>
    </Banner>
  );

  return (
    <Screen banner={banner}>
      <Row isSpread>
        <AppText role="heading" variant="title">
          {t('welcome.chooseLanguage')}
        </AppText>
        <SpeakerButton {...prompt} />
      </Row>
      {Object.entries(LANGUAGE_NAMES).map(([language, name]) => (
        <Card
          key={language}
          icon="chatbubble-ellipses"
          title={name}
          onPress={() => choose(language)}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ brand: { alignItems: 'center' } });
