import { useSelector } from 'react-redux';
import { selectHasDamage } from '../store/persistence/damage.js';

/** Whether one of these stored slices has been found damaged. */
export const useHasDamage = (names) => useSelector((state) => selectHasDamage(state, names));
