import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState.jsx';

export default function NoCourses() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="school-outline"
      title={t('learn.emptyTitle')}
      message={t('welcome.packsHint')}
      action={{
        icon: 'arrow-down-circle',
        label: t('learn.getCourses'),
        onPress: () => navigation.navigate('PackList'),
      }}
    />
  );
}
