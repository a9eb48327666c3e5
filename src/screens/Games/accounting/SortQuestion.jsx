import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText.jsx';
import Card from '../../../components/Card.jsx';
import InfoRow from '../../../components/InfoRow.jsx';
import { useIsTextLarge } from '../../../components/largeText.js';
import { listKinds } from '../../../domain/games/statement.js';
import { formatFrancs } from '../../../utils/formatNumbers.js';
import Figure from '../Figure.jsx';
import { KIND_ICONS } from '../figures.js';
import MoveButton from '../MoveButton.jsx';
import Feedback from './Feedback.jsx';

export default function SortQuestion({ exercise, question, answer, onAnswer }) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const figure = answer
    ? { icon: KIND_ICONS[question.kind], label: t(`games.accounting.isKind.${question.kind}`) }
    : { icon: 'help-circle', label: t('games.accounting.sortPrompt') };
  return (
    <>
      <Card>
        <AppText
          testID="transaction"
          role="heading"
          variant={isTextLarge ? 'heading' : 'title'}
          isCentered
        >
          {question.label}
        </AppText>
        <Figure value={formatFrancs(question.amount)} {...figure} />
      </Card>
      {answer ? (
        <Feedback answer={answer} message={question.explanation} />
      ) : (
        <>
          {listKinds(exercise).map((kind) => (
            <MoveButton
              key={kind}
              testID={`kind-${kind}`}
              isLarge
              variant="secondary"
              icon={KIND_ICONS[kind]}
              label={t(`games.accounting.kinds.${kind}`)}
              onPress={() => onAnswer(kind)}
            />
          ))}
          <InfoRow icon="bulb-outline">{exercise.hint}</InfoRow>
        </>
      )}
    </>
  );
}
