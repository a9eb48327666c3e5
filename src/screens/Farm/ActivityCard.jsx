import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatQuantity } from '../../utils/formatNumbers.js';
import EntryCard from './EntryCard.jsx';
import { word } from './words.js';

export default memo(function ActivityCard({ activity }) {
  const { t } = useTranslation();
  return (
    <EntryCard
      entry={activity}
      source={{ table: 'activities', id: activity.id }}
      name={word(t, activity.type)}
      measure={activity.quantity && formatQuantity(activity.quantity, activity.unit ?? '')}
      kind="expense"
      amount={activity.costFcfa}
    />
  );
});
