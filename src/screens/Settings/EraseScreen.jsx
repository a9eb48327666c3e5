import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.jsx';
import Card from '../../components/Card.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import Loading from '../../components/Loading.jsx';
import Notice from '../../components/Notice.jsx';
import Screen from '../../components/Screen.jsx';
import TextField from '../../components/TextField.jsx';
import { colors } from '../../constants/colors.js';
import { useBackup, useLocalContents } from '../../hooks/useBackup.js';
import { useHasDamage } from '../../hooks/useHasDamage.js';
import ContentsList from './ContentsList.jsx';
import ExportButtons from './ExportButtons.jsx';
import Finished from './Finished.jsx';

// The same in every language, since most keyboards lack Ewé and Kabyè letters.
const WORD = 'EFFACER';

export default function EraseScreen() {
  const { t } = useTranslation();
  const { eraseLocalData } = useBackup();
  const { counts, isLoading, hasFailed, retry } = useLocalContents();
  const isFarmDamaged = useHasDamage(['farm']);
  const [typed, setTyped] = useState('');
  const [outcome, setOutcome] = useState(null);

  const erase = () =>
    eraseLocalData().then(
      () => setOutcome('erased'),
      () => setOutcome('failed'),
    );

  if (isLoading) return <Loading />;
  if (hasFailed) {
    return (
      <Screen>
        <EmptyState
          icon="file-tray-full-outline"
          title={t('trouble.readTitle')}
          message={t('trouble.readMessage')}
          action={{ icon: 'refresh', label: t('common.retry'), onPress: retry }}
        />
      </Screen>
    );
  }
  if (outcome === 'erased') return <Finished title={t('erase.done')} message={t('erase.kept')} />;
  return (
    <Screen>
      <Card icon="warning" title={t('erase.goes')}>
        {isFarmDamaged && (
          <InfoRow icon="sheep" color={colors.text}>
            {t('home.farm')}
          </InfoRow>
        )}
        <ContentsList counts={counts} />
        <InfoRow icon="trophy" color={colors.text}>
          {t('erase.progress')}
        </InfoRow>
        <InfoRow icon="chatbubbles" color={colors.text}>
          {t('erase.posts')}
        </InfoRow>
        <InfoRow icon="save" color={colors.text}>
          {t('erase.copy')}
        </InfoRow>
        <Notice message={t('erase.kept')} />
      </Card>
      <Card icon="save" title={t('erase.exportFirst')}>
        <ExportButtons />
      </Card>
      <TextField
        label={t('erase.type', { word: WORD })}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      {outcome === 'failed' && <Notice tone="error" message={t('erase.failed')} />}
      <Button
        variant="danger"
        icon="trash"
        label={t('erase.confirm')}
        isDisabled={typed.trim().toUpperCase() !== WORD}
        onPress={erase}
      />
    </Screen>
  );
}
