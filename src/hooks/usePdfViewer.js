import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { listOpeningMessages } from '../domain/library/viewerMessages.js';
import { readDocument } from '../store/library/libraryThunks.js';

/** A WebView too old for the page may never say a word. */
export const READY_LIMIT_MS = 20000;

/**
 * The app's side of the talk with the viewer page. `view` is what the page last drew.
 * `onTrouble`, which must be memoised, gets 'damaged' for the file or 'viewer' for the page.
 */
export function usePdfViewer(pageRef, file, onTrouble) {
  const dispatch = useDispatch();
  const [isReady, setIsReady] = useState(false);
  const [view, setView] = useState(null);
  const onFailure = useCallback(() => onTrouble('viewer'), [onTrouble]);
  const send = (message) => pageRef.current?.postMessage(JSON.stringify(message));

  useEffect(() => {
    if (isReady) return undefined;
    const timer = setTimeout(onFailure, READY_LIMIT_MS);
    return () => clearTimeout(timer);
  }, [isReady, onFailure]);

  function sendDocument() {
    setIsReady(true);
    dispatch(readDocument(file)).then(
      (base64) => listOpeningMessages(base64).forEach(send),
      () => onTrouble('damaged'),
    );
  }

  function onMessage(text) {
    const message = JSON.parse(text);
    if (message.type === 'ready') sendDocument();
    if (message.type === 'drawn') setView(message);
    if (message.type === 'damaged') onTrouble('damaged');
    if (message.type === 'failed') onFailure();
  }

  return {
    view,
    onMessage,
    onFailure,
    turn: (step) => send({ type: 'turn', step }),
    zoom: (step) => send({ type: 'zoom', step }),
  };
}
