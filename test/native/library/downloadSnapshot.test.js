import { downloadSnapshot } from '../../../services/library/downloadSnapshot';

/** Answers with `chunks` as Android does, where every progress event has `loaded` -1. */
function createAndroidRequest(chunks) {
  const listenersByType = {};
  return {
    status: 200,
    responseText: '',
    open() {},
    getResponseHeader: () => String(new TextEncoder().encode(chunks.join('')).length),
    addEventListener(type, listener) {
      listenersByType[type] = listener;
    },
    async send() {
      for await (const chunk of chunks) {
        this.responseText += chunk;
        listenersByType.progress({ loaded: -1 });
      }
      listenersByType.load();
      listenersByType.loadend();
    },
  };
}

test('reports progress up to 1 when progress events have no byte count', async () => {
  globalThis.XMLHttpRequest = jest.fn(() => createAndroidRequest(['kites', 'café']));
  const onProgress = jest.fn();

  await downloadSnapshot({ baseUrl: '/api' }, { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0.5, 0.9, 1]);
});
