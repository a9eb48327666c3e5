import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText.jsx';
import ProgressBar from '../../../components/ProgressBar.jsx';
import Row from '../../../components/Row.jsx';
import { percentPassed } from '../../../domain/learn/courses.js';
import { selectProgress } from '../../../store/progress/progressSelectors.js';
import { formatPercent } from '../../../utils/formatNumbers.js';

export default function PassedBar({ lessons }) {
  const { t } = useTranslation();
  const percent = useSelector((state) => percentPassed(lessons, selectProgress(state)));
  return (
    <Row>
      <View style={styles.bar}>
        <ProgressBar percent={percent} label={t('learn.passedLessons')} />
      </View>
      <AppText variant="tag">{formatPercent(percent)}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { flex: 1 } });
