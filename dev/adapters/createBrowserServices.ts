import type { PlatformServices } from '../../src/platform/PlatformServices';
import { createBrowserCloudPlatform } from '../cloud/createBrowserCloudPlatform';
import { browserCameraPermission, BrowserCameraPreview } from './browserCamera';
import { browserDesktopInput } from './browserDesktopInput';
import { BrowserDocumentOutput } from './BrowserDocumentOutput';
import { browserFilePicker, createDroppedFiles } from './browserDocumentInput';
import { browserClipboard, browserLifecycle, browserLinkOpener } from './browserSystem';
import { createBrowserAudioPlatform } from './createBrowserAudioPlatform';
import { createBrowserScreenLock } from './createBrowserScreenLock';
import { IframeEngineHost } from './IframeEngineHost';
import { OpfsFileSystem } from './OpfsFileSystem';
import { createBrowserSqlDriver } from './sqlite/createBrowserSqlDriver';

/** The services that can be created before Skia has loaded. */
export type BrowserServices = Omit<PlatformServices, 'decodeBase64'>;

export function createBrowserServices(): BrowserServices {
  const fileSystem = new OpfsFileSystem();
  return {
    fileSystem,
    sqlDriver: createBrowserSqlDriver(),
    EngineHost: IframeEngineHost,
    filePicker: browserFilePicker,
    cameraPermission: browserCameraPermission,
    CameraPreview: BrowserCameraPreview,
    incomingFiles: createDroppedFiles(),
    documentOutput: new BrowserDocumentOutput(fileSystem),
    lifecycle: browserLifecycle,
    screenLock: createBrowserScreenLock(),
    clipboard: browserClipboard,
    linkOpener: browserLinkOpener,
    audioPlatform: createBrowserAudioPlatform(fileSystem),
    cloudPlatform: createBrowserCloudPlatform(),
    desktopInput: browserDesktopInput,
  };
}
