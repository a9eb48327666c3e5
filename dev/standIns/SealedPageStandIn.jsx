import { Asset } from 'expo-asset';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';

// What react-native-webview puts in every page.
const BRIDGE = `<script>window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, '*') };</script>`;

/** SealedPage for a browser: the same asset, in a frame with no origin. */
export default function SealedPageStandIn({ ref, page, label, onMessage, onFailure }) {
  const frame = useRef(null);
  const [html, setHtml] = useState(null);

  useImperativeHandle(ref, () => ({
    postMessage: (text) => frame.current.contentWindow.postMessage(text, '*'),
  }));

  useEffect(() => {
    fetch(Asset.fromModule(page).uri)
      .then((response) => response.text())
      .then(setHtml, onFailure);
  }, [page, onFailure]);

  useEffect(() => {
    const receive = ({ source, data }) =>
      source === frame.current?.contentWindow && onMessage(data);
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [onMessage]);

  if (!html) return null;
  return (
    <iframe
      ref={frame}
      title={label}
      sandbox="allow-scripts"
      srcDoc={BRIDGE + html}
      style={{ flex: 1, minHeight: 0, border: 0 }}
    />
  );
}
