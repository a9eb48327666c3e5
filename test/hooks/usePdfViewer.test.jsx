import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { READY_LIMIT_MS, usePdfViewer } from '../../src/hooks/usePdfViewer.js';
import { createTestPhone } from '../support/testPhone.js';

async function openViewer(readBase64 = async () => 'JVBERg==') {
  const store = await createTestPhone({ files: { readBase64 } }).launch([]);
  const sent = [];
  const page = { current: { postMessage: (text) => sent.push(JSON.parse(text)) } };
  const onTrouble = jest.fn();
  jest.useFakeTimers();
  const { result } = await renderHook(() => usePdfViewer(page, 'a.pdf', onTrouble), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  const hear = (type) => act(async () => result.current.onMessage(JSON.stringify({ type })));
  return { sent, onTrouble, hear };
}

afterEach(() => jest.useRealTimers());

test('the file is sent once the page is ready, however long drawing then takes', async () => {
  const { sent, onTrouble, hear } = await openViewer();
  expect(sent).toEqual([]);
  await hear('ready');
  expect(sent).toEqual([{ type: 'piece', base64: 'JVBERg==' }, { type: 'open' }]);
  jest.advanceTimersByTime(2 * READY_LIMIT_MS);
  expect(onTrouble).not.toHaveBeenCalled();
});

test('a page that never reports ready is given up', async () => {
  const { onTrouble } = await openViewer();
  jest.advanceTimersByTime(READY_LIMIT_MS);
  expect(onTrouble.mock.calls).toEqual([['viewer']]);
});

test('a file that has gone is a damaged file', async () => {
  const { onTrouble, hear } = await openViewer(() => Promise.reject(new Error('No such file')));
  await hear('ready');
  expect(onTrouble.mock.calls).toEqual([['damaged']]);
});
