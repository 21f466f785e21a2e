import { listItemFileIds } from '../domain/items/itemOperations';
import type { PageItem } from '../domain/items/pageItems';
import type { Storage } from '../storage/api/Storage';

export async function getImagePaths(
  storage: Pick<Storage, 'files'>,
  pages: readonly { items: readonly PageItem[] }[],
): Promise<Record<string, string>> {
  const paths: Record<string, string> = {};
  for (const fileId of pages.flatMap((page) => listItemFileIds(page.items))) {
    paths[fileId] ??= await storage.files.getFilePath(fileId);
  }
  return paths;
}
