import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card.jsx';
import { colors } from '../../../constants/colors.js';
import { formatFrancs } from '../../../utils/formatNumbers.js';
import { describeLine } from '../figures.js';
import LedgerRow from '../LedgerRow.jsx';
import AmountForm from './AmountForm.jsx';
import Feedback from './Feedback.jsx';

export default function SumQuestion({ question, answer, explanation, onAnswer }) {
  const { t } = useTranslation();
  return (
    <Card testID="sum" title={describeLine(t, question).label}>
      {question.parts.map((part) => (
        <LedgerRow key={part.id} value={formatFrancs(part.amount)} {...describeLine(t, part)} />
      ))}
      {answer ? (
        <>
          <LedgerRow
            isTotal
            icon="calculator"
            label={t('games.accounting.solution')}
            value={formatFrancs(question.amount)}
          />
          {!answer.isRight && (
            <LedgerRow
              icon="close-circle"
              color={colors.errorDark}
              label={t('games.accounting.given')}
              value={formatFrancs(answer.given)}
            />
          )}
          <Feedback answer={answer} message={explanation} />
        </>
      ) : (
        <AmountForm hasSign={question.type === 'net'} onAnswer={onAnswer} />
      )}
    </Card>
  );
}
