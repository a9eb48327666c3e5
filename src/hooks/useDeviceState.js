import { useDispatch, useSelector } from 'react-redux';
import { selectHasUnsavedChanges, selectIsOnline } from '../store/device/deviceSlice.js';
import { retrySaving } from '../store/persistence/persistenceThunks.js';

export const useIsOnline = () => useSelector(selectIsOnline);

export function useUnsavedChanges() {
  const dispatch = useDispatch();
  return {
    hasUnsavedChanges: useSelector(selectHasUnsavedChanges),
    // Another failure leaves the warning where it is.
    retry: () => dispatch(retrySaving()).catch(() => {}),
  };
}
