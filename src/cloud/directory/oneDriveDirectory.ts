import * as z from 'zod/mini';
import { hasErrorCode } from '../CloudError';
import { parseResponse } from '../http/response';
import { API_URL, createTarget, oneDriveProtocol } from '../providers/oneDrive';
import { buildBodyOptions } from '../providers/requestBodies';
import {
  createdItemSchema,
  type DirectoryChange,
  type DirectoryContext,
  type DirectoryProtocol,
  type FeedPage,
} from './DirectoryProtocol';

const CONFLICT_PARAMETER = '@microsoft.graph.conflictBehavior';

const folderSchema = z.object({
  id: z.string(),
  parentReference: z.object({ driveId: z.string() }),
});
const searchResultSchema = z.object({
  value: z.array(
    z.object({
      name: z.string(),
      parentReference: z.optional(z.partial(z.object({ driveId: z.string(), id: z.string() }))),
    }),
  ),
});
/** A work account's deleted item has little but its ID. */
const deltaItemsSchema = z.array(
  z.object({
    id: z.string(),
    name: z.optional(z.string()),
    size: z.optional(z.number()),
    lastModifiedDateTime: z.optional(z.string()),
    deleted: z.nullish(z.object({})),
    parentReference: z.optional(z.object({ id: z.optional(z.string()) })),
  }),
);
const deltaSchema = z.union([
  z.object({ value: deltaItemsSchema, '@odata.nextLink': z.string() }),
  z.object({ value: deltaItemsSchema, '@odata.deltaLink': z.string() }),
]);

/** An entry's ID is its Graph path. */
function formatEntryId(driveId: string, itemId: string): string {
  return `drives/${encodeURIComponent(driveId)}/items/${encodeURIComponent(itemId)}`;
}

function getItemId(entryId: string): string {
  return decodeURIComponent(entryId.slice(entryId.lastIndexOf('/') + 1));
}

function getSiblingPath(entryId: string, itemId: string): string {
  return entryId.replace(/[^/]+$/, () => encodeURIComponent(itemId));
}

async function deleteItem({ http, signal }: DirectoryContext, itemPath: string): Promise<void> {
  const url = `${API_URL}/${itemPath}`;
  const { status } = await http.sendRequest({
    url: `${url}/permanentDelete`,
    method: 'POST',
    json: {},
    signal,
    // An organisation's retention policy can allow only the recycle bin.
    acceptedStatuses: [400, 403],
  });
  if (status >= 400) await http.sendRequest({ url, method: 'DELETE', signal });
}

/** `url` is a delta of the drive's root, because older work drives have none for a folder. */
async function readDelta(
  { http, directoryId, signal }: DirectoryContext,
  url: string,
): Promise<FeedPage & { readonly isDirectoryDeleted: boolean }> {
  const page = parseResponse(await http.sendRequest({ ...createTarget(url), signal }), deltaSchema);
  const parentId = getItemId(directoryId);
  const changes = page.value.flatMap((item): DirectoryChange[] => {
    const { id: fileId, name = '', size: sizeBytes, lastModifiedDateTime: modifiedTime } = item;
    if (!item.deleted && item.parentReference?.id === parentId)
      return [{ fileId, entry: { name, sizeBytes, modifiedTime } }];
    return item.deleted || name.endsWith('.bin') ? [{ fileId, entry: null }] : [];
  });
  const hasMore = '@odata.nextLink' in page;
  return {
    changes,
    cursor: hasMore ? page['@odata.nextLink'] : page['@odata.deltaLink'],
    hasMore,
    isDirectoryDeleted: changes.some(({ fileId }) => fileId === parentId),
  };
}

export const oneDriveDirectory: DirectoryProtocol = {
  async createDirectory({ http, signal }, name) {
    const response = await http.sendRequest({
      url: `${API_URL}/me/drive/root/children`,
      method: 'POST',
      json: { name, folder: {}, [CONFLICT_PARAMETER]: 'fail' },
      signal,
    });
    const { id, parentReference } = parseResponse(response, folderSchema);
    return formatEntryId(parentReference.driveId, id);
  },

  async searchDirectoryIds({ http, signal }, { word, extension, isMatch }) {
    const url = `${API_URL}/me/drive/root/search(q='${word}%20${extension}')?$top=500`;
    const { value } = parseResponse(await http.sendRequest({ url, signal }), searchResultSchema);
    return value.flatMap(({ name, parentReference: { driveId, id } = {} }) =>
      driveId && id && isMatch(name) ? formatEntryId(driveId, id) : [],
    );
  },

  deleteDirectory: (context) => deleteItem(context, context.directoryId),
  getFileId: (entry) => getItemId(entry.id),

  getLatestCursor: async (context) =>
    (await readDelta(context, `${API_URL}/me/drive/root/delta?token=latest`)).cursor,

  async readFeed(context, cursor) {
    const page = await readDelta(context, cursor);
    return page.isDirectoryDeleted ? null : page;
  },

  async createFile({ http, directoryId, signal }, name, content) {
    const url = `${API_URL}/${directoryId}:/${name}`;
    const response = await http
      .sendRequest({
        url: `${url}:/content?${CONFLICT_PARAMETER}=fail`,
        method: 'PUT',
        ...buildBodyOptions(content),
        signal,
      })
      .catch((error: unknown) => {
        if (!hasErrorCode(error, 'NAME_CONFLICT')) throw error;
        return http.sendRequest({ url, signal });
      });
    return parseResponse(response, createdItemSchema).id;
  },

  async getContentRequest({ http, directoryId, signal }, fileId) {
    const itemPath = getSiblingPath(directoryId, fileId);
    return (await oneDriveProtocol.getFile(http, itemPath, signal)).contentRequest;
  },

  deleteFile: (context, fileId) => deleteItem(context, getSiblingPath(context.directoryId, fileId)),
};
