import { useSyncExternalStore } from 'react';
import { toDay } from '../utils/dates.js';
import { useServices } from './useServices.js';

function checkEachMinute(check) {
  const timer = setInterval(check, 60000);
  return () => clearInterval(timer);
}

/** Today as 'YYYY-MM-DD'. It moves on at midnight, also on a screen that stays open. */
export function useToday() {
  const { clock } = useServices();
  return useSyncExternalStore(checkEachMinute, () => toDay(clock.now()));
}
