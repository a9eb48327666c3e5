import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useEffect, useState } from 'react';
import { WebView } from 'react-native-webview';

// In an Android release the page is a raw resource, which expo-asset copies to the cache.
async function readPage(page) {
  const { localUri } = await Asset.fromModule(page).downloadAsync();
  return { html: await new File(localUri).text() };
}

// iOS asks about the page itself too, under this address.
const isThePageItself = ({ url }) => url === 'about:blank';

/**
 * Shows a bundled HTML asset that can reach no file and go to no address. Text goes in through
 * `ref.postMessage` and comes out through `onMessage`. `onFailure` must be memoised.
 */
export default function SealedPage({ ref, page, label, onMessage, onFailure }) {
  const [source, setSource] = useState(null);

  useEffect(() => {
    readPage(page).then(setSource, onFailure);
  }, [page, onFailure]);

  if (!source) return null;
  return (
    <WebView
      ref={ref}
      source={source}
      accessibilityLabel={label}
      // An address outside this list would be handed to the phone's browser instead of refused.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={isThePageItself}
      setSupportMultipleWindows={false}
      allowFileAccess={false}
      allowFileAccessFromFileURLs={false}
      allowUniversalAccessFromFileURLs={false}
      domStorageEnabled={false}
      setBuiltInZoomControls={false}
      bounces={false}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onFailure}
      onRenderProcessGone={onFailure}
      onContentProcessDidTerminate={onFailure}
    />
  );
}
