import type { CloudProvider } from '../platform/CloudPlatform';

export const PROVIDER_NAMES: Record<CloudProvider, string> = {
  dropbox: 'Dropbox',
  gdrive: 'Google Drive',
  onedrive: 'OneDrive',
  box: 'Box',
};
