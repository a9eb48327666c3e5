import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState.jsx';
import Screen from '../../components/Screen.jsx';

export default function Finished({ title, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goHome = { icon: 'home', label: t('trouble.goHome'), onPress: () => navigation.popToTop() };
  return (
    <Screen>
      <EmptyState icon="checkmark-circle" title={title} message={message} action={goHome} />
    </Screen>
  );
}
