import { useCallback, useMemo, useState } from 'react';
import { buildLedger, matchFilter, openFilter } from '../domain/farm/ledger.js';
import { useFarmTable } from './useFarm.js';
import { useToday } from './useToday.js';

/** `follow` names a transaction about to be saved; if the filter would hide it, the filter is lifted. */
export function useLedger() {
  const today = useToday();
  const table = useFarmTable('transactions');
  const [filter, setFilter] = useState(() => openFilter(today));
  const [followedId, follow] = useState(null);
  const transactions = useMemo(() => Object.values(table), [table]);

  if (table[followedId] && !matchFilter(filter)(table[followedId])) setFilter(openFilter(today));

  return {
    ...useMemo(() => buildLedger(transactions, filter, today), [transactions, filter, today]),
    isEmpty: transactions.length === 0,
    listCategories: () => [...new Set(transactions.map(({ category }) => category))].sort(),
    filter,
    follow,
    changeFilter: useCallback((name, value) => {
      follow(null);
      setFilter((current) => ({ ...current, [name]: value }));
    }, []),
  };
}
