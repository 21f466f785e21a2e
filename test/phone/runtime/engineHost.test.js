import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { createElement } from 'react';
import { WebViewEngineHost } from '../../../src/platform/expo/WebViewEngineHost';
import { addExternalFile, File, Paths } from '../../fakes/expoFileSystem';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('../../../src/platform/engineAssets', () => ({
  ENGINE_PAGE_ASSET_ID: 'engine.html',
  FONT_ASSET_IDS: { latin: 'latin.ttf' },
  WORKER_ASSET_IDS: { model: 'model.bin' },
}));

const downloadAsset = jest.fn(async () => ({ localUri: 'file:///bundle/asset' }));
const queryWebView = () => screen.container.queryAll((node) => node.type === 'WebView')[0];

async function mountHost(hash) {
  addExternalFile('file:///bundle/asset', Buffer.from(hash), 'asset');
  Asset.fromModule.mockImplementation((assetId) => {
    const [name, type] = assetId.split('.');
    return { name, type, hash, downloadAsync: downloadAsset };
  });
  const props = { onConnect: jest.fn(), onMessage: jest.fn(), onTerminate: jest.fn() };
  await render(createElement(WebViewEngineHost, props));
  await waitFor(() => expect(queryWebView() ?? props.onTerminate.mock.lastCall).toBeDefined());
  return { ...props, webView: queryWebView() };
}

it('loads the page and fonts from below the directory that the WebView may read', async () => {
  const { webView, onConnect } = await mountHost('first');
  expect(webView.props.allowingReadAccessToURL).toBe(Paths.document.uri);
  for (const url of [webView.props.source.uri, onConnect.mock.lastCall[0].fontUrls.latin]) {
    expect(new File(url).exists).toBe(true);
    expect(url.startsWith(webView.props.allowingReadAccessToURL)).toBe(true);
  }
});

it('passes messages in both directions', async () => {
  const { webView, onConnect, onMessage } = await mountHost('first');
  webView.postMessage = jest.fn();
  onConnect.mock.lastCall[0].postMessage('request');
  await fireEvent(webView, 'message', { nativeEvent: { data: 'reply' } });
  expect([webView.postMessage.mock.calls, onMessage.mock.calls]).toEqual([
    [['request']],
    [['reply']],
  ]);
});

it('copies each version once and deletes the previous one', async () => {
  const previousUrl = (await mountHost('first')).webView.props.source.uri;
  await mountHost('second');
  downloadAsset.mockClear();
  await mountHost('second');
  expect(downloadAsset).not.toHaveBeenCalled();
  expect(new File(previousUrl).exists).toBe(false);
});

it('copies the asset of a service at its first use, and keeps it at the next start', async () => {
  const { webView, onConnect } = await mountHost('lazy');
  const copy = new File(Paths.document, 'engine', 'model-lazy.bin');
  expect(copy.exists).toBe(false);
  expect(await onConnect.mock.lastCall[0].locateAsset('model')).toBe(copy.uri);
  expect(copy.uri.startsWith(webView.props.allowingReadAccessToURL)).toBe(true);
  await mountHost('lazy');
  expect(copy.exists).toBe(true);
});

it('deletes the copy of an asset that expo-asset extracted into the cache', async () => {
  const localUri = new File(Paths.cache, 'ExponentAsset-extracted').uri;
  addExternalFile(localUri, Buffer.from('extracted'), 'asset');
  downloadAsset.mockResolvedValueOnce({ localUri });
  const { webView } = await mountHost('extracted');
  expect([new File(webView.props.source.uri).exists, new File(localUri).exists]).toEqual([
    true,
    false,
  ]);
});

it.each(['error', 'contentProcessDidTerminate', 'renderProcessGone'])(
  'unmounts the WebView and reports the termination on %s',
  async (eventName) => {
    const { webView, onTerminate } = await mountHost('first');
    await fireEvent(webView, eventName, { nativeEvent: {} });
    expect(onTerminate).toHaveBeenCalledTimes(1);
    expect(queryWebView()).toBeUndefined();
  },
);

it('reports a failed installation', async () => {
  downloadAsset.mockRejectedValueOnce(new Error('ENOSPC'));
  const { onTerminate } = await mountHost('third');
  expect(onTerminate).toHaveBeenCalledWith(expect.stringContaining('ENOSPC'));
});
