import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import Notice from '../../components/Notice.jsx';
import { cycleOn } from '../../domain/farm/crops.js';
import { isCounted } from '../../domain/farm/ledger.js';
import { useFarmActions, useFarmHistory, useFarmRecord } from '../../hooks/useFarm.js';
import { useToday } from '../../hooks/useToday.js';
import { formatFrancs, formatQuantity } from '../../utils/formatNumbers.js';
import { sumBy } from '../../utils/lists.js';
import ActivityCard from './ActivityCard.jsx';
import CycleCard from './CycleCard.jsx';
import CycleLessons from './CycleLessons.jsx';
import RecordActions from './RecordActions.jsx';
import RecordList from './RecordList.jsx';

export default function CycleScreen({ navigation, route }) {
  const { id } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const { save } = useFarmActions();
  const [hasFailed, setHasFailed] = useState(false);
  const cycle = useFarmRecord('cycles', id);
  const plot = useFarmRecord('plots', cycle.plotId);
  const activities = useFarmHistory('activities', 'cycleId', id);
  const spent = sumBy(
    activities,
    (activity) => (isCounted(activity, today) && activity.costFcfa) || 0,
  );

  function markSown() {
    setHasFailed(false);
    const record = { ...cycle, status: 'growing', sowingDate: today };
    return save({ table: 'cycles', record }).catch(() => setHasFailed(true));
  }

  const renderActivity = (activity) => <ActivityCard activity={activity} />;

  return (
    <RecordList table="activities" parentId={id} records={activities} renderRecord={renderActivity}>
      <CycleCard cycle={cycle} today={today}>
        <InfoRow icon="map">{`${plot.name} · ${formatQuantity(cycle.areaHa, 'ha')}`}</InfoRow>
        {spent > 0 && (
          <InfoRow icon="remove-circle">
            {t('farm.cycles.spent', { amount: formatFrancs(spent) })}
          </InfoRow>
        )}
        {cycleOn(cycle, today).status === 'planned' && (
          <Button icon="leaf" label={t('farm.cycles.markSown')} onPress={markSown} />
        )}
        {hasFailed && <Notice tone="error" message={t('common.saveFailed')} />}
        <RecordActions table="cycles" id={id} />
      </CycleCard>
      <CycleLessons
        cycle={cycle}
        onOpen={(lessonId) => navigation.navigate('Lesson', { lessonId })}
      />
    </RecordList>
  );
}
