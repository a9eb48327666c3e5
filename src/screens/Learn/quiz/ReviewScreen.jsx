import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState.jsx';
import Screen from '../../../components/Screen.jsx';
import { openReviewRound } from '../../../store/progress/reviewThunks.js';
import LessonLoader from '../LessonLoader.jsx';
import ReviewRound from './ReviewRound.jsx';

export default function ReviewScreen({ navigation }) {
  const { t } = useTranslation();
  const nothingDue = (
    <Screen>
      <EmptyState
        icon="checkmark-done"
        title={t('review.done')}
        message={t('review.later')}
        action={{
          icon: 'arrow-forward',
          label: t('common.continue'),
          onPress: () => navigation.goBack(),
        }}
      />
    </Screen>
  );
  return (
    <LessonLoader read={openReviewRound}>
      {(round) => (round.items.length > 0 ? <ReviewRound {...round} /> : nothingDue)}
    </LessonLoader>
  );
}
