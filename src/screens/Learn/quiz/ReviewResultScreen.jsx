import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button.jsx';
import Screen from '../../../components/Screen.jsx';
import { useDueReviewCount } from '../../../hooks/useNextStep.js';
import Mistakes from './Mistakes.jsx';
import ResultCard from './ResultCard.jsx';

export default function ReviewResultScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { total, mistakes } = route.params;
  const dueCount = useDueReviewCount();
  const goOn = () => (dueCount > 0 ? navigation.replace('Review') : navigation.goBack());
  return (
    <Screen
      footer={<Button isLarge icon="arrow-forward" label={t('common.continue')} onPress={goOn} />}
    >
      <ResultCard
        isSuccess={mistakes.length < total / 2}
        figure={`${total - mistakes.length} / ${total}`}
        title={t('review.done')}
        message={dueCount > 0 ? t('review.left', { count: dueCount }) : t('review.later')}
        promptName="reviewDone"
      />
      <Mistakes mistakes={mistakes} />
    </Screen>
  );
}
