import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import { colors } from '../../constants/colors.js';
import { cycleOn, isUnderWay } from '../../domain/farm/crops.js';
import { formatDay } from '../../utils/dates.js';
import { formatQuantity } from '../../utils/formatNumbers.js';
import { cropWord, word } from './words.js';

export default function CycleCard({ cycle, today, children, ...props }) {
  const { t } = useTranslation();
  const { crop, status, sowingDate, expectedHarvestDate, yieldKg } = cycleOn(cycle, today);
  const { icon, label } = cropWord(t, crop);
  return (
    <Card testID="farm-cycle" icon={icon} title={label} pill={word(t, status)} {...props}>
      <InfoRow icon="calendar">{t('farm.cycles.sowing', { day: formatDay(sowingDate) })}</InfoRow>
      {expectedHarvestDate && isUnderWay(cycle) && (
        <InfoRow icon="time">
          {t('farm.cycles.expected', { day: formatDay(expectedHarvestDate) })}
        </InfoRow>
      )}
      {yieldKg && (
        <InfoRow icon="basket" variant="label" color={colors.text}>
          {t('farm.cycles.yield', { weight: formatQuantity(yieldKg, 'kg') })}
        </InfoRow>
      )}
      {children}
    </Card>
  );
}
