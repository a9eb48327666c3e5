import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import InfoRow from '../../../components/InfoRow.jsx';
import { colors } from '../../../constants/colors.js';
import { useThunkValue } from '../../../hooks/useThunkValue.js';
import { readQuestions } from '../../../store/progress/reviewThunks.js';
import LineText from '../LineText.jsx';
import PictureCard from '../PictureCard.jsx';

/** Leads from each { lessonId, questionId } to the card that teaches it. `mistakes` must be memoised. */
export default function Mistakes({ mistakes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { value: items = [] } = useThunkValue(readQuestions, mistakes);
  if (items.length === 0) return null;
  return (
    <>
      <InfoRow icon="bulb" variant="heading" color={colors.text}>
        {t('quiz.mistakes')}
      </InfoRow>
      {items.map(({ lesson, question: { id, cardId, lines } }) => (
        <PictureCard
          key={`${lesson.id}/${id}`}
          testID="mistake"
          picture={lesson.cards.find((card) => card.id === cardId).picture}
          onPress={() =>
            navigation.push('Lesson', { lessonId: lesson.id, cardId, shouldPlay: true })
          }
        >
          <LineText line={lines.prompt} variant="body" />
        </PictureCard>
      ))}
    </>
  );
}
