import { useCallback, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  selectListStatus,
  selectPack,
  selectPacks,
  selectReceivedBytes,
} from '../store/packs/packSelectors.js';
import {
  cancelDownload,
  deletePack,
  downloadPack,
  pauseDownload,
  refreshPackList,
} from '../store/packs/packThunks.js';
import { useIsOnline } from './useDeviceState.js';

/** Every known pack. Asks the server on mounting and when the connection returns. */
export function usePackList() {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const status = useSelector(selectListStatus);
  const refresh = useCallback(() => dispatch(refreshPackList()), [dispatch]);

  useEffect(() => {
    if (isOnline) refresh();
  }, [isOnline, refresh]);

  return {
    packs: useSelector(selectPacks),
    isLoading: isOnline && (status === 'idle' || status === 'loading'),
    isUnreachable: !isOnline || status === 'failed',
    refresh,
  };
}

/** The props of a PackDownload. `pack` is undefined until the pack list has named it. */
export function usePackDownload(id) {
  const dispatch = useDispatch();
  return {
    pack: useSelector((state) => selectPack(state, id)),
    receivedBytes: useSelector((state) => selectReceivedBytes(state, id)),
    isOnline: useIsOnline(),
    onDownload: () => dispatch(downloadPack(id)),
    onPause: () => dispatch(pauseDownload(id)),
    onCancel: () => dispatch(cancelDownload(id)),
    onDelete: () => dispatch(deletePack(id)),
  };
}
