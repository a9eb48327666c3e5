import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText.jsx';
import Banner from '../../components/Banner.jsx';
import IconButton from '../../components/IconButton.jsx';
import Pill from '../../components/Pill.jsx';
import Row from '../../components/Row.jsx';
import SpeakerButton from '../../components/SpeakerButton.jsx';
import { colors } from '../../constants/colors.js';
import { space, target } from '../../constants/layout.js';
import { useIsOnline } from '../../hooks/useDeviceState.js';
import { useSpokenPrompt } from '../../hooks/useSpokenPrompt.js';
import { selectLearner } from '../../store/learners/learnersSlice.js';

export default function HomeBanner({ onOpen }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { name, symbol } = useSelector(selectLearner);
  const prompt = useSpokenPrompt('home');
  return (
    <Banner>
      <Row>
        <IconButton
          icon={symbol}
          label={t('learners.title')}
          size={target.large}
          ground={colors.limePale}
          onPress={() => onOpen('Learners')}
        />
        <View style={styles.words}>
          <Row shouldWrap style={styles.brand}>
            <AppText role="heading" variant="title" color={colors.lime}>
              Nuku
            </AppText>
            {!isOnline && <Pill tone="warning" icon="cloud-offline" label={t('common.offline')} />}
          </Row>
          <AppText color={colors.onDark}>
            {name ? t('home.greetingName', { name }) : t('home.greeting')}
          </AppText>
        </View>
        <SpeakerButton {...prompt} />
      </Row>
    </Banner>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, paddingLeft: space.xs },
  brand: { rowGap: 0 },
});
