import { useMemo, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { newestFirst } from '../domain/farm/ordering.js';
import { listWhere } from '../domain/farm/tables.js';
import { selectFarm } from '../store/farm/farmSlice.js';
import { deleteRecord, saveRecord } from '../store/farm/farmThunks.js';

export const useFarmTable = (table) => useSelector((state) => selectFarm(state)[table]);

/** A record, which stays as it last was once deleted: its screen shows until the write is done. */
export function useFarmRecord(table, id) {
  const record = useSelector((state) => selectFarm(state)[table][id]);
  const [last, setLast] = useState(record);
  if (record && record !== last) setLast(record);
  return record ?? last;
}

/** The records whose `field` is `id`, newest first. */
export function useFarmHistory(table, field, id, dayField) {
  const records = useFarmTable(table);
  return useMemo(
    () => newestFirst(listWhere(records, field, id), dayField),
    [records, field, id, dayField],
  );
}

/** What `read` makes of the farm on mounting. For forms and dialogs, under which nothing changes. */
export function useFarmSnapshot(read) {
  const store = useStore();
  return useState(() => read(selectFarm(store.getState())))[0];
}

export function useFarmActions() {
  const dispatch = useDispatch();
  return {
    save: (request) => dispatch(saveRecord(request)),
    remove: (request) => dispatch(deleteRecord(request)),
  };
}
