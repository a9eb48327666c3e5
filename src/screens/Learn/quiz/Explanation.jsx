import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText.jsx';
import Icon from '../../../components/Icon.jsx';
import Row from '../../../components/Row.jsx';
import { tones } from '../../../constants/colors.js';
import { radius, space } from '../../../constants/layout.js';
import LineText from '../LineText.jsx';

export default function Explanation({ line, isRight, isTranslated, ...props }) {
  const { t } = useTranslation();
  const { ground, ink } = isRight ? tones.success : tones.warning;
  return (
    <View role="alert" style={[styles.panel, { backgroundColor: ground }]} {...props}>
      <Row>
        <Icon name={isRight ? 'happy' : 'bulb'} size={28} color={ink} />
        <AppText variant="heading" color={ink}>
          {t(isRight ? 'quiz.right' : 'quiz.wrong')}
        </AppText>
      </Row>
      <LineText line={line} isTranslated={isTranslated} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.xs, padding: space.md, borderRadius: radius.card },
});
