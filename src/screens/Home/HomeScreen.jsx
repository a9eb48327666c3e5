import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.jsx';
import Banner from '../../components/Banner.jsx';
import OfflineBadge from '../../components/OfflineBadge.jsx';
import Screen from '../../components/Screen.jsx';
import { colors } from '../../constants/colors.js';
import { useIsOnline } from '../../hooks/useDeviceState.js';
import HomeTiles from './HomeTiles.jsx';

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const banner = (
    <Banner>
      <AppText role="heading" variant="display" color={colors.lime}>
        {t('home.greeting')}
      </AppText>
      {!isOnline && <OfflineBadge />}
    </Banner>
  );
  return (
    <Screen banner={banner}>
      <HomeTiles onOpen={navigation.navigate} />
    </Screen>
  );
}
