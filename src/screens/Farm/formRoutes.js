import { nanoid } from '@reduxjs/toolkit';

const FORM_ROUTES = {
  plots: 'PlotForm',
  cycles: 'CycleForm',
  activities: 'ActivityForm',
  sheep: 'SheepForm',
  sheepEvents: 'SheepEventForm',
  transactions: 'TransactionForm',
};

/** Opens a record's form and gives its id. A new record gets one now, so saving twice adds it once. */
export function showForm(navigation, { table, id = nanoid(), parentId }) {
  navigation.navigate(FORM_ROUTES[table], { table, id, parentId });
  return id;
}
