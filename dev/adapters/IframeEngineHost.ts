import { Asset } from 'expo-asset';
import { useEffect } from 'react';
import { listAssetNames, PDFIUM_ASSET_NAME } from '../../src/engine/rpc/assets';
import { WORKER_NAMES } from '../../src/engine/rpc/services';
import {
  ENGINE_PAGE_ASSET_ID,
  FONT_ASSET_IDS,
  WORKER_ASSET_IDS,
} from '../../src/platform/engineAssets';
import type { EngineHostProps } from '../../src/platform/EngineHost';

/** Absolute, because a worker that starts from a `blob:` URL cannot resolve a relative one. */
function getAssetUrl(assetId: number): string {
  return new URL(Asset.fromModule(assetId).uri, location.href).href;
}

async function downloadAsset(name: string): Promise<string | null> {
  const response = await fetch(getAssetUrl(WORKER_ASSET_IDS[name]));
  return response.ok ? URL.createObjectURL(await response.blob()) : null;
}

/**
 * A phone has every asset on its disk. So that the browser too works after it goes offline, it
 * downloads PDFium and each worker that needs no model or other large file.
 */
const blobUrlsByName = new Map(
  [[PDFIUM_ASSET_NAME], ...WORKER_NAMES.map(listAssetNames)]
    .filter(({ length }) => length === 1)
    .map(([name]) => [name, downloadAsset(name).catch(() => null)]),
);

/** Exchanges strings with the page as react-native-webview does. */
export function IframeEngineHost({ onConnect, onMessage }: EngineHostProps): null {
  useEffect(() => {
    const iframe = document.createElement('iframe');
    Object.assign(iframe, {
      name: 'pdf-engine',
      hidden: true,
      src: getAssetUrl(ENGINE_PAGE_ASSET_ID),
      ReactNativeWebView: {
        // Chromium retains the callback of `queueMicrotask`, and so the message, until a full collection.
        postMessage: (message: string) => void Promise.resolve(message).then(onMessage),
      },
    });
    onConnect({
      postMessage: (data) =>
        queueMicrotask(() =>
          iframe.contentWindow?.dispatchEvent(new MessageEvent('message', { data })),
        ),
      fontUrls: Object.fromEntries(
        Object.entries(FONT_ASSET_IDS).map(([script, assetId]) => [script, getAssetUrl(assetId)]),
      ),
      locateAsset: async (name) =>
        (await blobUrlsByName.get(name)) ?? getAssetUrl(WORKER_ASSET_IDS[name]),
    });
    document.body.append(iframe);
    return () => iframe.remove();
  }, [onConnect, onMessage]);
  return null;
}
