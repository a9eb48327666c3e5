import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import { formatDay } from '../../utils/dates.js';
import { word } from './words.js';

export default function SheepCard({ sheep, children, ...props }) {
  const { t } = useTranslation();
  const sex = word(t, sheep.sex);
  return (
    <Card icon="sheep" title={sheep.tag} pill={word(t, sheep.status)} {...props}>
      <InfoRow icon={sex.icon}>{sex.label}</InfoRow>
      {sheep.birthDate && (
        <InfoRow icon="calendar">
          {t('farm.sheep.born', { day: formatDay(sheep.birthDate) })}
        </InfoRow>
      )}
      {children}
    </Card>
  );
}
