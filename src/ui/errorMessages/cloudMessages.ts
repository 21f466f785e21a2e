import { CloudError, type CloudErrorCode } from '../../cloud/CloudError';
import { PROVIDER_NAMES } from '../../cloud/providerNames';
import { MAX_IMPORT_SIZE_BYTES } from '../../domain/limits';
import type { CloudProvider } from '../../platform/CloudPlatform';
import { describeError } from './describeError';
import { formatSize } from '../formatting/format';

/** Returns the user-facing message for `error`: its cause and the next action. */
export function describeCloudError(error: unknown, provider: CloudProvider): string {
  if (!(error instanceof CloudError)) return describeError(error);
  const drive = PROVIDER_NAMES[provider];
  const messages: Record<CloudErrorCode, string> = {
    NETWORK: `${drive} can’t be reached. Check your connection and try again.`,
    TIMEOUT: `${drive} stopped responding. Check your connection and try again.`,
    UNAVAILABLE: `${drive} is busy or unavailable. Try again in a few minutes.`,
    SIGN_IN_EXPIRED: `Your ${drive} sign-in has expired. Reconnect to continue.`,
    SIGN_IN_FAILED: `Signing in to ${drive} didn’t work. Try again.`,
    SCOPE_DENIED: `Connect again, and tick the permission to see your ${drive} files.`,
    FORBIDDEN: `${drive} doesn’t allow this. Check your permissions there.`,
    ACCESS_RESTRICTED: `Your ${drive} team restricts access to this. Ask its administrator.`,
    LOCKED: `The file or folder is locked in ${drive}. Unlock it there and try again.`,
    UPLOAD_LIMIT_REACHED: `Your ${drive} has reached its upload limit for now. Try again later.`,
    CONTENT_CHANGED: `The file keeps changing in ${drive}. Try again when nobody is editing it.`,
    NOT_FOUND: `The file or folder is no longer in ${drive}.`,
    NAME_CONFLICT: `The name is taken in ${drive}. Rename the document and try again.`,
    DRIVE_FULL: `Your ${drive} is full. Free some space there and try again.`,
    UPLOAD_TOO_LARGE: `The file is larger than your ${drive} plan allows.`,
    DOWNLOAD_TOO_LARGE: `The file is too large. The limit is ${formatSize(MAX_IMPORT_SIZE_BYTES)}.`,
    CONTENT_MISMATCH: 'The file changed or was damaged on the way. Try again.',
    UNEXPECTED_REPLY: `${drive} sent an unexpected reply. Try again later.`,
  };
  return messages[error.code];
}
