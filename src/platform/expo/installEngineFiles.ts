import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { ENGINE_PAGE_ASSET_ID, FONT_ASSET_IDS, WORKER_ASSET_IDS } from '../engineAssets';

export interface EngineFiles {
  readonly pageUrl: string;
  readonly fontUrls: Readonly<Record<string, string>>;
  /** Copies a worker's asset at its first use, so that an unused one takes no further space. */
  locateAsset(name: string): Promise<string>;
}

/** Names the copy by content hash, so that each version is copied once. */
function getCopyName({ name, hash, type }: Asset): string {
  return `${name}-${hash}.${type}`;
}

async function installAsset(assetId: number, directory: Directory): Promise<File> {
  const asset = Asset.fromModule(assetId);
  const file = new File(directory, getCopyName(asset));
  if (file.exists) return file;
  const { localUri } = await asset.downloadAsync();
  if (!localUri) throw new Error(`asset ${asset.name} has no localUri after downloadAsync`);
  const partialFile = new File(directory, `${file.name}.partial`);
  await new File(localUri).copy(partialFile, { overwrite: true });
  await partialFile.move(file, { overwrite: true });
  // On Android, `downloadAsync` has extracted the asset into the cache.
  if (new File(localUri).uri.startsWith(Paths.cache.uri)) new File(localUri).delete();
  return file;
}

/**
 * Copies the engine page and its fonts beside the library. A WKWebView can read below only one
 * directory, and on a device it is reported not to read both Caches and Documents (rdar://47312604).
 */
export async function installEngineFiles(): Promise<EngineFiles> {
  const directory = new Directory(Paths.document, 'engine');
  directory.create({ idempotent: true, intermediates: true });
  const page = await installAsset(ENGINE_PAGE_ASSET_ID, directory);
  const workerAssets = Object.values(WORKER_ASSET_IDS).map((id) => Asset.fromModule(id));
  const currentNames = new Set([page.name, ...workerAssets.map(getCopyName)]);
  const fontUrls: Record<string, string> = {};
  for (const [script, assetId] of Object.entries(FONT_ASSET_IDS)) {
    const font = await installAsset(assetId, directory);
    currentNames.add(font.name);
    fontUrls[script] = font.uri;
  }
  for (const entry of directory.list()) if (!currentNames.has(entry.name)) entry.delete();
  const locateAsset = async (name: string): Promise<string> =>
    (await installAsset(WORKER_ASSET_IDS[name], directory)).uri;
  return { pageUrl: page.uri, fontUrls, locateAsset };
}
