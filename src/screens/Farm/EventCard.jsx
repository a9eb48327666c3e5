import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import InfoRow from '../../components/InfoRow.jsx';
import { EVENT_BOOKINGS } from '../../domain/farm/vocabulary.js';
import { formatQuantity } from '../../utils/formatNumbers.js';
import EntryCard from './EntryCard.jsx';
import { eventWord } from './words.js';

export default memo(function EventCard({ event }) {
  const { t } = useTranslation();
  return (
    <EntryCard
      entry={event}
      source={{ table: 'sheepEvents', id: event.id }}
      name={eventWord(t, event.type)}
      measure={event.weightKg && formatQuantity(event.weightKg, 'kg')}
      kind={EVENT_BOOKINGS[event.type]?.kind}
      amount={event.transactionId && event.amountFcfa}
    >
      {event.notes && <InfoRow icon="document-text">{event.notes}</InfoRow>}
    </EntryCard>
  );
});
