import { NavigationRouteContext, useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/Button.jsx';
import EmptyState from '../components/EmptyState.jsx';
import Screen from '../components/Screen.jsx';
import { useAutomaticCopy } from '../hooks/useAutomaticCopy.js';
import { useHasDamage } from '../hooks/useHasDamage.js';
import { ROUTE_GROUPS } from './routeGroups.js';

function Repairs() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasRescue } = useAutomaticCopy();
  const open = (route) => () => navigation.navigate(route);
  return (
    <>
      {hasRescue && (
        <Button isLarge icon="medkit" label={t('rescue.open')} onPress={open('Rescue')} />
      )}
      <Button variant="secondary" icon="save" label={t('backup.title')} onPress={open('Backup')} />
      <Button
        variant="quiet"
        icon="trash-outline"
        label={t('erase.title')}
        onPress={open('Erase')}
      />
    </>
  );
}

/** A failed read only offers Retry, and damage leads to what can replace it. At launch there is no route. */
export default function ReadFailure({ onRetry }) {
  const { t } = useTranslation();
  const route = useContext(NavigationRouteContext);
  const isDamaged = useHasDamage(route ? ROUTE_GROUPS[route.name].slices : []);
  return (
    <Screen>
      <EmptyState
        icon="file-tray-full-outline"
        title={t('trouble.readTitle')}
        message={t(isDamaged ? 'trouble.damaged' : 'trouble.readMessage')}
        action={!isDamaged && { icon: 'refresh', label: t('common.retry'), onPress: onRetry }}
      />
      {isDamaged && <Repairs />}
    </Screen>
  );
}
