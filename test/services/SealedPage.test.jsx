import { render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { Linking } from 'react-native';
import { createOnShouldStartLoadWithRequest } from 'react-native-webview/lib/WebViewShared.js';
import SealedPage from '../../src/services/SealedPage.jsx';

const mockPostMessage = jest.fn();

jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = require('react');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
      return createElement('WebView', { testID: 'web-view', ...props });
    },
  };
});
// As in an Android release: `uri` is a resource's name, and only the copy is a file.
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (id) => ({
      uri: 'assets_pdf_viewer',
      downloadAsync: async () => ({
        uri: 'assets_pdf_viewer',
        localUri: `file:///cache/${id}.html`,
      }),
    }),
  },
}));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    this.text = () =>
      uri === 'file:///cache/7.html'
        ? Promise.resolve('<p>Page</p>')
        : Promise.reject(new Error(uri));
  },
}));

async function show(page = 7) {
  const props = { ref: createRef(), onMessage: jest.fn(), onFailure: jest.fn() };
  await render(<SealedPage page={page} label="Fiche" {...props} />);
  return props;
}

const findWebView = async () => (await screen.findByTestId('web-view')).props;

test('shows the bundled page with no access to files', async () => {
  await show();
  const webView = await findWebView();
  expect(webView.source).toEqual({ html: '<p>Page</p>' });
  expect(webView).toMatchObject({
    allowFileAccess: false,
    allowFileAccessFromFileURLs: false,
    allowUniversalAccessFromFileURLs: false,
  });
});

test.each([
  ['about:blank', true],
  ['https://example.test/', false],
  ['file:///documents/personal/copy.json', false],
  ['tel:118', false],
])('going to %s is allowed: %s, and no other app is asked', async (url, isAllowed) => {
  await show();
  const { originWhitelist, onShouldStartLoadWithRequest } = await findWebView();
  const load = jest.fn();
  const ask = createOnShouldStartLoadWithRequest(
    load,
    originWhitelist,
    onShouldStartLoadWithRequest,
  );
  ask({ nativeEvent: { url, lockIdentifier: 1 } });
  expect(load).toHaveBeenCalledWith(isAllowed, url, 1);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('carries text both ways', async () => {
  const { ref, onMessage } = await show();
  (await findWebView()).onMessage({ nativeEvent: { data: 'out' } });
  ref.current.postMessage('in');
  expect(onMessage).toHaveBeenCalledWith('out');
  expect(mockPostMessage).toHaveBeenCalledWith('in');
});

test.each(['onRenderProcessGone', 'onContentProcessDidTerminate', 'onError'])(
  '%s is a failure',
  async (event) => {
    const { onFailure } = await show();
    (await findWebView())[event]({ nativeEvent: {} });
    expect(onFailure).toHaveBeenCalledTimes(1);
  },
);

test('a page that cannot be read is a failure', async () => {
  const { onFailure } = await show(8);
  await waitFor(() => expect(onFailure).toHaveBeenCalledTimes(1));
  expect(screen.queryByTestId('web-view')).toBeNull();
});
