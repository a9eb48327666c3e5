import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/Button.jsx';
import Later from '../../components/Later.jsx';
import Screen from '../../components/Screen.jsx';
import { selectCourses } from '../../store/lessons/courseSelectors.js';
import DownloadSummary from './DownloadSummary.jsx';
import HomeBanner from './HomeBanner.jsx';
import HomeNextStep from './HomeNextStep.jsx';
import HomeRescue from './HomeRescue.jsx';
import HomeStats from './HomeStats.jsx';
import HomeTiles from './HomeTiles.jsx';

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const courses = useSelector(selectCourses);
  const open = (route) => navigation.navigate(route);
  return (
    <Screen isDense banner={<HomeBanner onOpen={open} />}>
      <Later>
        <HomeRescue onOpen={() => open('Rescue')} />
      </Later>
      <HomeNextStep />
      <DownloadSummary hasCourses={courses.length > 0} onPress={() => open('PackList')} />
      <HomeTiles onOpen={open} />
      <Button
        isLarge
        variant="danger"
        icon="medkit"
        label={t('home.firstAid')}
        onPress={() => open('FirstAid')}
      />
      <Later>{courses.length > 0 && <HomeStats courses={courses} />}</Later>
    </Screen>
  );
}
