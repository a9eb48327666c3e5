import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import Row from '../../components/Row.jsx';
import { formatDay } from '../../utils/dates.js';
import Money from './Money.jsx';
import { word } from './words.js';

/** One dated line of a history: an activity, a sheep's event or a transaction. `name` is its word. */
export default function EntryCard({ entry, name, measure, kind, amount, onPress, children }) {
  const { t } = useTranslation();
  return (
    <Card
      testID="farm-entry"
      icon={name.icon}
      title={name.label}
      pill={entry.isPlanned && word(t, 'planned')}
      onPress={onPress}
    >
      {children}
      <Row shouldWrap isSpread>
        <InfoRow icon="calendar">{formatDay(entry.date)}</InfoRow>
        {measure && <AppText variant="label">{measure}</AppText>}
        {amount && <Money kind={kind} amount={amount} />}
      </Row>
    </Card>
  );
}
