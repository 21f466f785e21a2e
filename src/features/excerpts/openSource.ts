import { mapSourceRect, splitSourceRect } from '../../domain/geometry/sourceMapping';
import type { ExcerptSource } from '../../domain/items/excerpt';
import type { Workspace } from '../../editor/reader/Workspace';
import type { Storage } from '../../storage/api/Storage';
import { showToast } from '../../ui';

type SourceStorage = Pick<Storage, 'excerpts' | 'library'>;

/** Opens the source of an excerpt, or reports why it is unavailable. */
export async function openSource(
  storage: SourceStorage,
  workspace: Workspace,
  source: ExcerptSource,
): Promise<void> {
  const [location, original] = await Promise.all([
    storage.excerpts.findAnchor(source),
    storage.library.getDocument(source.documentId),
  ]);
  const name = `“${original?.name ?? source.name}”`;
  if (!location) {
    const message = original
      ? `The page of this excerpt is no longer in ${name}.`
      : `${name} is no longer in your library.`;
    return showToast(message, { tone: 'error' });
  }
  const { document, anchor } = location;
  const rects = anchor.rects.flatMap((rect) =>
    anchor.target === 'area' ? splitSourceRect(location, rect) : mapSourceRect(location, rect),
  );
  const showAnchor = (): void =>
    workspace.openBeside(document.id, { pageId: anchor.pageId, rects });
  if (document.deletedAt !== null) {
    const message =
      original && original.id !== document.id
        ? `This page is no longer in ${name}. An earlier copy that has it is in the trash.`
        : `“${document.name}” is in the trash.`;
    return showToast(message, { action: { label: 'Show', onPress: showAnchor } });
  }
  showAnchor();
  if (anchor.target === 'removedText')
    showToast(`This text is not in the new version of “${document.name}”. It was about here.`);
}
