import { Asset } from 'expo-asset';
import { useEffect } from 'react';
import {
  ENGINE_PAGE_ASSET_ID,
  FONT_ASSET_IDS,
  SERVICE_ASSET_IDS,
} from '../../src/platform/engineAssets';
import type { EngineHostProps } from '../../src/platform/EngineHost';

/** Absolute, because a worker that starts from a `blob:` URL cannot resolve a relative one. */
function getAssetUrl(assetId: number): string {
  return new URL(Asset.fromModule(assetId).uri, location.href).href;
}

/** Exchanges strings with the page as react-native-webview does. */
export function IframeEngineHost({ onConnect, onMessage }: EngineHostProps): null {
  useEffect(() => {
    const iframe = document.createElement('iframe');
    Object.assign(iframe, {
      name: 'pdf-engine',
      hidden: true,
      src: getAssetUrl(ENGINE_PAGE_ASSET_ID),
      ReactNativeWebView: {
        postMessage: (message: string) => queueMicrotask(() => onMessage(message)),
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
      locateAsset: async (name) => getAssetUrl(SERVICE_ASSET_IDS[name]),
    });
    document.body.append(iframe);
    return () => iframe.remove();
  }, [onConnect, onMessage]);
  return null;
}
