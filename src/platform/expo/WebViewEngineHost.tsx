import { Paths } from 'expo-file-system';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { EngineHostProps } from '../EngineHost';
import { installEngineFiles } from './installEngineFiles';

export function WebViewEngineHost({
  onConnect,
  onMessage,
  onTerminate,
}: EngineHostProps): ReactElement | null {
  const webViewRef = useRef<WebView<object>>(null);
  const [pageUrl, setPageUrl] = useState<string | null>(null);

  useEffect(() => {
    installEngineFiles().then(
      (files) => {
        const postMessage = (message: string): void => webViewRef.current?.postMessage(message);
        onConnect({ postMessage, fontUrls: files.fontUrls, locateAsset: files.locateAsset });
        setPageUrl(files.pageUrl);
      },
      (error: unknown) => onTerminate(`installEngineFiles failed: ${String(error)}`),
    );
  }, [onConnect, onTerminate]);

  // Android requires a WebView to be destroyed once its render process has terminated.
  const handleFailure = (reason: string): void => {
    setPageUrl(null);
    onTerminate(reason);
  };

  if (pageUrl === null) return null;
  return (
    <View style={styles.container} aria-hidden>
      <WebView<object>
        ref={webViewRef}
        source={{ uri: pageUrl }}
        originWhitelist={['file://*']}
        allowFileAccess
        allowFileAccessFromFileURLs
        allowingReadAccessToURL={Paths.document.uri}
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
        onError={({ nativeEvent }) => handleFailure(`load failed: ${nativeEvent.description}`)}
        onContentProcessDidTerminate={() => handleFailure('the content process terminated')}
        onRenderProcessGone={() => handleFailure('the render process is gone')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A WebView with `display: none` never loads.
  container: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
