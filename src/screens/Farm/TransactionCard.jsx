import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import InfoRow from '../../components/InfoRow.jsx';
import { findSource } from '../../domain/farm/linkedTransactions.js';
import EntryCard from './EntryCard.jsx';
import { showForm } from './formRoutes.js';
import { word } from './words.js';

export default memo(function TransactionCard({ transaction, onOpen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, kind, category, amountFcfa, label, source } = transaction;

  function open() {
    onOpen(id);
    showForm(navigation, findSource(transaction));
  }

  return (
    <EntryCard
      entry={transaction}
      name={word(t, category)}
      kind={kind}
      amount={amountFcfa}
      onPress={open}
    >
      {source !== 'manual' && (
        <InfoRow icon="link">{t(`farm.ledger.source.${source}`, { label })}</InfoRow>
      )}
      {source === 'manual' && label !== '' && <InfoRow icon="document-text">{label}</InfoRow>}
    </EntryCard>
  );
});
