import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../components/Button.jsx';
import EmptyState from '../components/EmptyState.jsx';
import Notice from '../components/Notice.jsx';
import Screen from '../components/Screen.jsx';
import { dropLaunchDamage } from '../store/persistence/dropLaunchDamage.js';

/** Stands in for the whole app while something that Home needs is damaged. */
export default function LaunchDamage({ onRetry }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <Screen>
      <EmptyState
        icon="file-tray-full-outline"
        title={t('trouble.readTitle')}
        message={t('trouble.damagedAtLaunch')}
      />
      {hasFailed && <Notice tone="error" message={t('common.saveFailed')} />}
      <Button
        isLarge
        icon="construct"
        label={t('trouble.dropDamage')}
        onPress={() => dispatch(dropLaunchDamage()).then(onRetry, () => setHasFailed(true))}
      />
    </Screen>
  );
}
