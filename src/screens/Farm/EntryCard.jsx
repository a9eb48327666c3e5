import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import Row from '../../components/Row.jsx';
import { formatDay } from '../../utils/dates.js';
import { showForm } from './formRoutes.js';
import Money from './Money.jsx';
import { word } from './words.js';

/** One dated line of a history: an activity, a sheep's event or a transaction. It opens `source`. */
export default function EntryCard({
  entry,
  source,
  name,
  measure,
  kind,
  amount,
  onOpen,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function open() {
    onOpen?.(entry.id);
    showForm(navigation, source);
  }

  return (
    <Card
      testID="farm-entry"
      icon={name.icon}
      title={name.label}
      pill={entry.isPlanned && word(t, 'planned')}
      onPress={open}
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
