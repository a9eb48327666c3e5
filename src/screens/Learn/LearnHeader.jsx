import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.jsx';
import Card from '../../components/Card.jsx';
import ContinueCard from '../../components/ContinueCard.jsx';
import Row from '../../components/Row.jsx';
import SpeakerButton from '../../components/SpeakerButton.jsx';
import { space } from '../../constants/layout.js';
import { useDueReviewCount, useNextStep } from '../../hooks/useNextStep.js';
import { useSpokenPrompt } from '../../hooks/useSpokenPrompt.js';
import TimelyLessons from './TimelyLessons.jsx';

/** What to do now, above the list of courses. */
export default function LearnHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nextStep = useNextStep();
  const dueCount = useDueReviewCount();
  const prompt = useSpokenPrompt('learn');
  return (
    <View style={styles.header}>
      <Row shouldWrap>
        <Button
          isLarge
          variant="secondary"
          icon="search"
          label={t('search.title')}
          onPress={() => navigation.navigate('LessonSearch')}
          style={styles.search}
        />
        <SpeakerButton {...prompt} />
      </Row>
      {nextStep && <ContinueCard {...nextStep} />}
      {dueCount > 0 && (
        <Card
          testID="review"
          icon="repeat"
          title={t('review.title')}
          pill={{
            tone: 'warning',
            icon: 'help-circle',
            label: t('review.due', { count: dueCount }),
          }}
          onPress={() => navigation.navigate('Review')}
        />
      )}
      <TimelyLessons />
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: space.md }, search: { flexGrow: 1 } });
