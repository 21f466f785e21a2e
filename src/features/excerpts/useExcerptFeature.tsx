import { Observer } from 'mobx-react-lite';
import { useCallback, useEffect, useMemo, type ReactNode } from 'react';
import type { Region } from '../../documents/excerpts/captureExcerpt';
import type { Thread } from '../../domain/comments/threads';
import type { Excerpt } from '../../domain/items/pageItems';
import { NotebookPicker } from '../../editor/NotebookPicker';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import type { ReaderFeature } from '../../editor/reader/ReaderFeature';
import type { DocumentTarget } from '../../editor/reader/Workspace';
import { useServices } from '../../services/AppServices';
import { IconButton, showError } from '../../ui';
import { DragLayer } from './DragLayer';
import { ExcerptHandler } from './ExcerptHandler';
import { ExcerptSender } from './ExcerptSender';
import { openSource } from './openSource';
import { RegionHandler } from './RegionHandler';
import { getAreaRegion, getMarkRegion, getSelectionRegion } from './regions';
import { SendButton } from './SendButton';

/** The mark whose menu is shown. */
interface ActiveMark {
  readonly activeThread: Thread | null;
  activateAnnotation(annotation: null): void;
}

interface ExcerptFeature extends ReaderFeature {
  /** For the menu of the active annotation. */
  readonly markActions: ReactNode;
  /** For the menu of the items that the lasso selected. */
  readonly lassoActions: ReactNode;
}

/** Sends parts of a PDF to a notebook, and opens their source from there. Call it from an observer. */
export function useExcerptFeature(
  reader: ReaderContext,
  marks: ActiveMark,
  target: DocumentTarget | null,
): ExcerptFeature {
  const services = useServices();
  const { editor, workspace, textSelection } = reader;
  const showSource = useCallback(
    ({ source }: Excerpt) =>
      void openSource(services.storage, workspace, source).catch((error: unknown) =>
        showError(error, 'Couldn’t open the source'),
      ),
    [services, workspace],
  );
  const handler = useMemo(() => new ExcerptHandler(editor, showSource), [editor, showSource]);
  useEffect(() => {
    if (target) handler.tintTarget(target);
  }, [handler, target]);

  const { sender, regionHandler, renderSendButton, markActions } = useMemo(() => {
    const { editor, textSelection } = reader;
    const sender = new ExcerptSender(services, reader, () => {
      textSelection.clearSelection();
      marks.activateAnnotation(null);
      editor.selection.clear();
    });
    const getActiveMarkRegion = (): Region | null => getMarkRegion(editor, marks.activeThread);
    const renderSendButton = (getRegion: () => Region | null, hasText: boolean): ReactNode => (
      <Observer>
        {() => {
          const region = getRegion();
          return (
            region && <SendButton hasText={hasText} onPress={() => sender.sendRegion(region)} />
          );
        }}
      </Observer>
    );
    const regionHandler = new RegionHandler(reader, sender, getActiveMarkRegion);
    const markActions = renderSendButton(
      () => getActiveMarkRegion() ?? getAreaRegion(editor),
      true,
    );
    return { sender, regionHandler, renderSendButton, markActions };
  }, [services, reader, marks]);
  useEffect(() => () => sender.hideResultToast(), [sender]);

  const renderSourceButton = (): ReactNode => {
    const { items } = editor.selection;
    const [item] = items;
    return (
      items.length === 1 &&
      item.kind === 'excerpt' && (
        <IconButton icon="externalLink" label="Open source" onPress={() => showSource(item)} />
      )
    );
  };
  const { resolvePicker } = sender;
  return {
    handlers: editor.pdf ? [regionHandler, handler] : [handler],
    canvasControls: <DragLayer editor={editor} />,
    trailingSelectionActions: renderSendButton(() => getSelectionRegion(textSelection), true),
    markActions,
    lassoActions: (
      <>
        {renderSendButton(() => getAreaRegion(editor), false)}
        <Observer>{() => <>{renderSourceButton()}</>}</Observer>
      </>
    ),
    footer: resolvePicker && (
      <NotebookPicker onSelect={resolvePicker} onClose={() => resolvePicker(undefined)} />
    ),
  };
}
