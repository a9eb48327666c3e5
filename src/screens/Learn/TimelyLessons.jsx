import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import { useThunkValue } from '../../hooks/useThunkValue.js';
import { useTimelyLessons } from '../../hooks/useTimelyLessons.js';
import { openSlices } from '../../store/persistence/persistenceThunks.js';
import LineText from './LineText.jsx';
import PictureCard from './PictureCard.jsx';

const FARM = ['farm'];

/** Lessons for the crops in My Farm. Learn never waits for the farm records, or fails with them. */
export default memo(function TimelyLessons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useThunkValue(openSlices, FARM);
  const cycles = useSelector((state) => state.farm.cycles);
  const suggestions = useTimelyLessons(useMemo(() => Object.values(cycles), [cycles]));

  return suggestions.slice(0, 3).map(({ id, lessonId, title, picture, line }) => (
    <PictureCard
      key={id}
      picture={picture}
      onPress={() => navigation.navigate('Lesson', { lessonId })}
    >
      <InfoRow icon="calendar" variant="tag">
        {t('learn.timely')}
      </InfoRow>
      <AppText variant="label">{title}</AppText>
      <LineText line={line} variant="caption" />
    </PictureCard>
  ));
});
