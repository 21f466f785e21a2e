import { Skia } from '@shopify/react-native-skia';
import { Paths } from 'expo-file-system';
import type { PlatformServices } from '../PlatformServices';
import { expoAudioPlatform } from './audio/expoAudioPlatform';
import { createExpoCloudPlatform } from './cloud/createExpoCloudPlatform';
import { expoCameraPermission, ExpoCameraPreview } from './expoCamera';
import { expoDesktopInput, expoEdgeGestures } from './expoDeviceInput';
import { expoDocumentOutput } from './expoDocumentOutput';
import { expoFilePicker } from './expoFilePicker';
import { convertUrlToPath, expoFileSystem } from './files/expoFileSystem';
import { ExpoIncomingFiles } from './ExpoIncomingFiles';
import { expoSqlDriver } from './expoSqlDriver';
import { expoScreenLock } from './expoScreenLock';
import { expoClipboard, expoLifecycle, expoLinkOpener } from './expoSystem';
import { WebViewEngineHost } from './WebViewEngineHost';

export function createExpoServices(): PlatformServices {
  return {
    fileSystem: expoFileSystem,
    sqlDriver: { ...expoSqlDriver, temporaryDirectory: convertUrlToPath(Paths.cache.uri) },
    EngineHost: WebViewEngineHost,
    decodeBase64: (base64) => Skia.Data.fromBase64(base64),
    filePicker: expoFilePicker,
    cameraPermission: expoCameraPermission,
    CameraPreview: ExpoCameraPreview,
    incomingFiles: new ExpoIncomingFiles(),
    documentOutput: expoDocumentOutput,
    lifecycle: expoLifecycle,
    screenLock: expoScreenLock,
    clipboard: expoClipboard,
    linkOpener: expoLinkOpener,
    desktopInput: expoDesktopInput,
    edgeGestures: expoEdgeGestures,
    audioPlatform: expoAudioPlatform,
    cloudPlatform: createExpoCloudPlatform(),
  };
}
