import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card.jsx';
import { colors } from '../../../constants/colors.js';
import { buildStatement } from '../../../domain/games/statement.js';
import { formatFrancs } from '../../../utils/formatNumbers.js';
import { describeLine } from '../figures.js';
import LedgerRow from '../LedgerRow.jsx';

/** The income statement, which fills in as its lines are answered. */
export default function Statement({ exercise, answers }) {
  const { t } = useTranslation();
  return (
    <Card testID="statement" title={t('games.accounting.statement')}>
      {buildStatement(exercise).map((line) => (
        <LedgerRow
          key={line.id}
          isTotal={line.type === 'net'}
          color={line.type === 'group' ? colors.muted : colors.text}
          value={answers[line.id] ? formatFrancs(line.amount) : '?'}
          {...describeLine(t, line)}
        />
      ))}
    </Card>
  );
}
