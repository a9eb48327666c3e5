import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button.jsx';
import { percentPassed } from '../../../domain/learn/courses.js';
import { selectProgress } from '../../../store/progress/progressSelectors.js';

/** Leads to the completion card once the whole course is passed. */
export default function CompletionButton({ course }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPassed = useSelector(
    (state) => percentPassed(course.lessons, selectProgress(state)) === 100,
  );
  if (!isPassed) return null;
  return (
    <Button
      isLarge
      variant="secondary"
      icon="ribbon"
      label={t('completion.open')}
      onPress={() => navigation.navigate('Completion', { topic: course.topic })}
    />
  );
}
