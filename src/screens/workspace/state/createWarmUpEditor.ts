import { WARM_UP_OVERLAY } from '../../../canvas/scene/warmUpOverlay';
import { DocumentSession } from '../../../documents/DocumentSession';
import { createPaperPage } from '../../../domain/paper';
import { SETTINGS } from '../../../domain/settings';
import { Editor } from '../../../editor/Editor';
import type { AppServices } from '../../../services/AppServices';
import { buildDocument } from '../../../storage/rows/documentRows';

/** Returns an editor of an empty notebook that exists only in memory. It must receive no input. */
export function createWarmUpEditor(services: AppServices): Editor {
  const { storage } = services;
  const document = buildDocument({ name: '', folderId: null, fileId: null, encrypted: false });
  const page = createPaperPage(storage.settings.getSetting(SETTINGS.paperFormat));
  const session = new DocumentSession(services, document, [page]);
  const editor = new Editor({
    session,
    storage,
    tileServices: services,
    reportError: console.warn,
  });
  editor.sceneState.addOverlay(WARM_UP_OVERLAY);
  // With the pen, the canvas would allocate a surface that a reader never needs.
  editor.tools.selectTool(editor.tools.read);
  return editor;
}
