import { untracked } from 'mobx';
import { useEffect, useState } from 'react';
import { Editor } from './Editor';
import type { DocumentSession } from '../documents/DocumentSession';
import { showError } from '../ui';
import { useServices } from '../services/AppServices';
import { usePositionSaving } from './usePositionSaving';

/** Returns the calling component's view of `session`, which must not change while it is mounted. */
export function useEditor(session: DocumentSession): Editor {
  const services = useServices();
  const [editor] = useState(() =>
    untracked(
      () =>
        new Editor({
          session,
          storage: services.storage,
          tileServices: services,
          reportError: (error) => showError(error, 'Couldn’t save'),
        }),
    ),
  );
  useEffect(() => () => editor.dispose(), [editor]);
  usePositionSaving(editor);
  return editor;
}
