import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ConfirmDialog from '../../../components/ConfirmDialog.jsx';
import MoveButton from '../MoveButton.jsx';

export default function LeaveButton({ onLeave }) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <MoveButton
        testID="leave"
        variant="secondary"
        icon="exit-outline"
        label={t('games.accounting.leave')}
        onPress={() => setIsAsking(true)}
        style={styles.button}
      />
      <ConfirmDialog
        isOpen={isAsking}
        title={t('games.accounting.leave')}
        message={t('games.accounting.leaveMessage')}
        confirm={{ icon: 'exit-outline', label: t('common.discard') }}
        onConfirm={onLeave}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: 'auto', borderWidth: 0, backgroundColor: 'transparent' },
});
