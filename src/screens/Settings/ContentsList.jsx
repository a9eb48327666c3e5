import { useTranslation } from 'react-i18next';
import InfoRow from '../../components/InfoRow.jsx';
import { colors } from '../../constants/colors.js';
import { CONTENT_ICONS } from '../../constants/contentIcons.js';

/** `counts` comes from countContents. */
export default function ContentsList({ counts }) {
  const { t } = useTranslation();
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([name, count]) => (
      <InfoRow key={name} icon={CONTENT_ICONS[name]} color={colors.text}>
        {t(`contents.${name}`, { count })}
      </InfoRow>
    ));
}
