import { useLedger } from '../../hooks/useLedger.js';
import LedgerFilter from './LedgerFilter.jsx';
import LedgerSummary from './LedgerSummary.jsx';
import RecordList from './RecordList.jsx';
import TransactionCard from './TransactionCard.jsx';

export default function FinancesTab() {
  const ledger = useLedger();
  return (
    <RecordList
      table="transactions"
      isEmpty={ledger.isEmpty}
      records={ledger.rows}
      renderRecord={(transaction) => (
        <TransactionCard transaction={transaction} onOpen={ledger.follow} />
      )}
      onAdd={ledger.follow}
      // The summary fills most of the first screen.
      initialNumToRender={2}
    >
      {!ledger.isEmpty && (
        <>
          <LedgerFilter
            filter={ledger.filter}
            listCategories={ledger.listCategories}
            onChange={ledger.changeFilter}
          />
          <LedgerSummary {...ledger} />
        </>
      )}
    </RecordList>
  );
}
