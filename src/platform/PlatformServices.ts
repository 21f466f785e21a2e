import type { AudioPlatform } from './audio';
import type { Base64Decoder } from './Base64Decoder';
import type { CameraPermission, CameraPreview } from './Camera';
import type { CloudPlatform } from './CloudPlatform';
import type { DesktopInput } from './DesktopInput';
import type { FilePicker, IncomingFiles } from './DocumentInput';
import type { DocumentOutput } from './DocumentOutput';
import type { EdgeGestures } from './EdgeGestures';
import type { EngineHost } from './EngineHost';
import type { FileSystem } from './FileSystem';
import type { SqlDriver } from './SqlDriver';
import type { AppLifecycle, Clipboard, LinkOpener } from './system';
import type { ScreenLock } from './WakeLock';

/** The device adapters that an entry point supplies. */
export interface PlatformServices {
  readonly fileSystem: FileSystem;
  readonly sqlDriver: SqlDriver;
  readonly EngineHost: EngineHost;
  readonly decodeBase64: Base64Decoder;
  readonly filePicker: FilePicker;
  readonly cameraPermission: CameraPermission;
  readonly CameraPreview: CameraPreview;
  readonly incomingFiles: IncomingFiles;
  readonly documentOutput: DocumentOutput;
  readonly lifecycle: AppLifecycle;
  readonly screenLock: ScreenLock;
  readonly clipboard: Clipboard;
  readonly linkOpener: LinkOpener;
  readonly audioPlatform: AudioPlatform;
  readonly cloudPlatform: CloudPlatform;
  readonly desktopInput?: DesktopInput;
  /** Android only. */
  readonly edgeGestures?: EdgeGestures;
}
