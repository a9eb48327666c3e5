import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/Button.jsx';
import Card from '../../components/Card.jsx';
import ProgressBar from '../../components/ProgressBar.jsx';
import { selectTransferPercent } from '../../store/packs/packSelectors.js';

/** The way to unfinished downloads, or to the first course on a phone that has none. */
export default function DownloadSummary({ hasCourses, onPress }) {
  const { t } = useTranslation();
  const percent = useSelector(selectTransferPercent);
  if (percent === null)
    return hasCourses ? null : (
      <Button isLarge icon="arrow-down-circle" label={t('learn.getCourses')} onPress={onPress} />
    );
  return (
    <Card icon="arrow-down-circle" title={t('packs.title')} onPress={onPress}>
      <ProgressBar percent={percent} label={t('packs.title')} />
    </Card>
  );
}
