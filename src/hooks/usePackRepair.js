import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectTransfers } from '../store/packs/packSelectors.js';
import { repairPacks } from '../store/packs/packThunks.js';
import { usePackDownload } from './usePacks.js';

/** The props of a PackRepair for these packs. When their transfers end, the screen opens afresh. */
export function usePackRepair(ids) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const route = useRoute();
  const isFocused = useIsFocused();
  const busyId = useSelector(
    (state) => selectTransfers(state).find(({ id }) => ids.includes(id))?.id,
  );
  const wasBusy = useRef(false);

  useEffect(() => {
    if (!isFocused) return;
    if (wasBusy.current && !busyId) navigation.replace(route.name, route.params);
    wasBusy.current = Boolean(busyId);
  }, [busyId, isFocused, navigation, route]);

  return { download: usePackDownload(busyId), onRepair: () => dispatch(repairPacks(ids)) };
}
