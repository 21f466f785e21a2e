import { Asset } from 'expo-asset';
import { useEffect } from 'react';
import { ENGINE_PAGE_ASSET_ID, FONT_ASSET_IDS } from '../../src/platform/engineAssets';
import type { EngineHostProps } from '../../src/platform/EngineHost';

/** Absolute, because a worker that starts from a `blob:` URL cannot resolve a relative one. */
function getAssetUrl(assetId: number): string {
  return new URL(Asset.fromModule(assetId).uri, location.href).href;
}

export function IframeEngineHost({ onConnect, onMessage }: EngineHostProps): null {
  useEffect(() => {
    const iframe = document.createElement('iframe');
    Object.assign(iframe, {
      name: 'pdf-engine',
      hidden: true,
      src: getAssetUrl(ENGINE_PAGE_ASSET_ID),
    });
    const handleMessage = ({ source, data }: MessageEvent<unknown>): void => {
      if (source === iframe.contentWindow && typeof data === 'string') onMessage(data);
    };
    window.addEventListener('message', handleMessage);
    onConnect({
      postMessage: (message) => iframe.contentWindow?.postMessage(message),
      fontUrls: Object.fromEntries(
        Object.entries(FONT_ASSET_IDS).map(([script, assetId]) => [script, getAssetUrl(assetId)]),
      ),
    });
    document.body.append(iframe);
    return () => {
      window.removeEventListener('message', handleMessage);
      iframe.remove();
    };
  }, [onConnect, onMessage]);
  return null;
}
