import { Directory, File, Paths } from 'expo-file-system';
import { addEventListener, getInitialURL, getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState, Platform } from 'react-native';
import { createId } from '../../domain/id';
import type { Unsubscribe } from '../../domain/task';
import type { ExternalFile, IncomingFiles } from '../DocumentInput';
import { IncomingFileQueue } from '../IncomingFileQueue';

const STAGING_DIRECTORY = 'incoming';
const SHARE_URL_PATTERN = /^[\w.+-]+:\/\/expo-sharing\/?$/;
const INBOX_URL_PATTERN = /[/-]Inbox\/[^/]+$/;

/** iOS copies an incoming file into the app's inbox. A file at any other URL must not be deleted. */
function createInboxFile(url: string): ExternalFile {
  const file = new File(url);
  return {
    uri: url,
    name: file.name,
    sizeBytes: file.exists ? file.size : null,
    async release() {
      if (INBOX_URL_PATTERN.test(url) && file.exists) file.delete();
    },
  };
}

/** Android's read grant is temporary, and only a copy into a directory reveals the display name. */
async function stageContent(contentUrl: string): Promise<ExternalFile> {
  const directory = new Directory(Paths.cache, STAGING_DIRECTORY, createId());
  const release = async (): Promise<void> => {
    if (directory.exists) directory.delete();
  };
  try {
    directory.create({ intermediates: true });
    await new File(contentUrl).copy(directory);
    const [copy] = directory.list();
    return { uri: copy.uri, name: copy.name, sizeBytes: copy.size, release };
  } catch {
    // The display name may be invalid on disk. Import reads the original and reports any other cause.
    return { uri: contentUrl, name: '', sizeBytes: null, release };
  }
}

/** Does not use `getResolvedSharedPayloadsAsync`, which would fetch a shared web address. */
function takeSharedUrls(): string[] {
  const urls = getSharedPayloads().map((payload) => payload.value);
  clearSharedPayloads();
  return urls;
}

async function readIncomingFiles(url: string): Promise<ExternalFile[]> {
  if (Platform.OS === 'ios') return url.startsWith('file:') ? [createInboxFile(url)] : [];
  const urls = SHARE_URL_PATTERN.test(url) ? takeSharedUrls() : [url];
  return Promise.all(
    urls.filter((candidate) => candidate.startsWith('content:')).map(stageContent),
  );
}

export class ExpoIncomingFiles implements IncomingFiles {
  private readonly queue = new IncomingFileQueue();
  private hasReadLaunchUrl = false;

  constructor() {
    const stagingDirectory = new Directory(Paths.cache, STAGING_DIRECTORY);
    if (stagingDirectory.exists) stagingDirectory.delete();
    addEventListener('url', ({ url }) => void this.receiveUrl(url));
    void this.receiveLaunchUrl();
  }

  subscribe(listener: (files: ExternalFile[]) => void): Unsubscribe {
    void this.receiveLaunchUrl();
    const unsubscribe = this.queue.subscribe(listener);
    return () => {
      unsubscribe();
      // Android has destroyed the activity but kept this runtime. The next one has its own launch URL.
      if (Platform.OS === 'android' && AppState.currentState === 'background')
        this.hasReadLaunchUrl = false;
    };
  }

  private async receiveLaunchUrl(): Promise<void> {
    if (this.hasReadLaunchUrl) return;
    this.hasReadLaunchUrl = true;
    // The same sources as expo-router's: with scenes, iOS puts no URL in the launch options.
    const url = Platform.OS === 'ios' ? getLinkingURL() : await getInitialURL();
    if (url) await this.receiveUrl(url);
  }

  private async receiveUrl(url: string): Promise<void> {
    this.queue.addFiles(await readIncomingFiles(url));
  }
}
