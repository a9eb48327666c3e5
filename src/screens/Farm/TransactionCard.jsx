import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import InfoRow from '../../components/InfoRow.jsx';
import { findSource } from '../../domain/farm/linkedTransactions.js';
import EntryCard from './EntryCard.jsx';
import { word } from './words.js';

export default memo(function TransactionCard({ transaction, onOpen }) {
  const { t } = useTranslation();
  const { kind, category, amountFcfa, label, source } = transaction;

  return (
    <EntryCard
      entry={transaction}
      name={word(t, category)}
      kind={kind}
      amount={amountFcfa}
      source={findSource(transaction)}
      onOpen={onOpen}
    >
      {source !== 'manual' && (
        <InfoRow icon="link">{t(`farm.ledger.source.${source}`, { label })}</InfoRow>
      )}
      {source === 'manual' && label !== '' && <InfoRow icon="document-text">{label}</InfoRow>}
    </EntryCard>
  );
});
