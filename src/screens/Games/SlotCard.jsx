import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button.jsx';
import Card from '../../components/Card.jsx';
import ConfirmDialog from '../../components/ConfirmDialog.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import Notice from '../../components/Notice.jsx';
import Row from '../../components/Row.jsx';
import { colors } from '../../constants/colors.js';
import { countPassed } from '../../domain/games/accounting.js';
import { useSlot } from '../../hooks/useGames.js';
import { formatInstant } from '../../utils/dates.js';
import { describeSeason, formatScore } from './figures.js';

function describeProgress(t, game, scenario, state) {
  if (state.phase === 'over') return { tone: 'success', label: t('games.slots.over') };
  const label =
    game === 'accounting'
      ? t('games.accounting.passedCount', countPassed(scenario, state))
      : describeSeason(t, state);
  return { icon: 'flag', label };
}

export default function SlotCard({ game, slot, scenario, onOpen }) {
  const { t } = useTranslation();
  const { save, state, start } = useSlot({ game, slot, scenario });
  const [isAsking, setIsAsking] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const name = t('games.slots.name', { slot });
  const labelled = (key) => ({
    label: t(key),
    'aria-label': `${t(key)} : ${name}`,
    style: styles.button,
  });

  function begin() {
    setHasFailed(false);
    return start().then(onOpen, () => setHasFailed(true));
  }

  if (!save) {
    return (
      <Card
        testID={`slot-${slot}`}
        title={name}
        pill={{ icon: 'ellipse-outline', label: t('games.slots.empty') }}
      >
        {hasFailed && <Notice tone="error" message={t('common.saveFailed')} />}
        <Button
          testID={`start-${slot}`}
          icon="add-circle"
          onPress={begin}
          {...labelled('games.slots.start')}
        />
      </Card>
    );
  }
  return (
    <Card
      testID={`slot-${slot}`}
      title={name}
      pill={state && describeProgress(t, game, scenario, state)}
    >
      {state ? (
        <InfoRow
          icon={game === 'accounting' ? 'star' : 'wallet'}
          variant="heading"
          color={colors.text}
        >
          {formatScore(t, game, save.score)}
        </InfoRow>
      ) : (
        <Notice
          tone="error"
          title={t('games.slots.damagedTitle')}
          message={t('games.slots.damaged')}
        />
      )}
      <InfoRow icon="time-outline" variant="caption">
        {t('games.slots.savedOn', { date: formatInstant(save.updatedAt) })}
      </InfoRow>
      <Row shouldWrap>
        {state && (
          <Button
            icon="play"
            onPress={onOpen}
            {...labelled(state.phase === 'over' ? 'games.seeScore' : 'common.continue')}
          />
        )}
        <Button
          variant="secondary"
          testID={`restart-${slot}`}
          icon="refresh"
          onPress={() => setIsAsking(true)}
          {...labelled('games.slots.restart')}
        />
      </Row>
      <ConfirmDialog
        isOpen={isAsking}
        title={t('games.slots.overwriteTitle', { slot })}
        message={t('games.slots.overwriteMessage')}
        confirm={{ testID: 'overwrite', icon: 'refresh', label: t('games.slots.overwrite') }}
        onConfirm={() => start().then(onOpen)}
        onClose={() => setIsAsking(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
