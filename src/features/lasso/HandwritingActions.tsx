import type { ReactNode } from 'react';
import { loadTextLayout } from '../../canvas/drawing/textPictures';
import type { Stroke } from '../../domain/items/pageItems';
import { MAX_TEXT_BOX_LENGTH } from '../../domain/items/textBox';
import type { Editor } from '../../editor/Editor';
import { useServices } from '../../services/AppServices';
import { IconButton, runWithProgress, showError, showTextDialog, showToast } from '../../ui';
import { createConvertedBox, transcribeStrokes, type Transcription } from './handwritingConversion';

interface HandwritingActionsProps {
  readonly editor: Editor;
  /** The selected pen strokes, of which there is at least one. */
  readonly strokes: readonly Stroke[];
}

/** The selection menu's buttons that turn handwriting into text. */
export function HandwritingActions({ editor, strokes }: HandwritingActionsProps): ReactNode {
  const { storage, pdfEngine, clipboard } = useServices();
  const { model, viewport, selection } = editor;
  const [{ pageId }] = strokes;
  const geometry = viewport.getPageGeometry(model.getPageIndex(pageId));

  function runWithTranscription(
    handleResult: (transcription: Transcription) => Promise<void>,
  ): void {
    runWithProgress('Reading handwriting', async (options) => {
      const knownLines = (await storage.handwriting.readPageInk(pageId))?.lines;
      return transcribeStrokes(pdfEngine, strokes, geometry, { ...options, knownLines });
    })
      .then((transcription) =>
        transcription ? handleResult(transcription) : showToast('No legible words are selected.'),
      )
      .catch((error: unknown) => showError(error, 'Couldn’t read the handwriting'));
  }

  async function replaceInk(transcription: Transcription, text: string): Promise<string | null> {
    if (text.trim() === '') return 'Type the text, or cancel to keep the handwriting.';
    if (text.length > MAX_TEXT_BOX_LENGTH)
      return 'This is too long for one text box. Convert fewer lines at a time.';
    const content = await model.contents.loadContent(pageId);
    const box = await createConvertedBox(
      { ...transcription, text },
      geometry,
      content.nextZIndex,
      (request) => loadTextLayout(pdfEngine, request),
    );
    if (model.getPageIndex(pageId) < 0) return 'This page is no longer in the document.';
    model.applyChange({
      added: [box],
      removed: transcription.strokes.flatMap(({ id }) => content.getItem(id) ?? []),
    });
    selection.selectItems([box]);
    return null;
  }

  async function showDraft(transcription: Transcription): Promise<void> {
    await showTextDialog({
      title: 'Convert to text',
      message: 'Correct any mistakes. The text then replaces the handwriting.',
      label: 'Text',
      initialValue: transcription.text,
      isMultiline: true,
      confirmLabel: 'Convert',
      onSubmit: (text) => replaceInk(transcription, text),
    });
  }

  async function copyText({ text }: Transcription): Promise<void> {
    await clipboard.copyText(text);
    selection.clear();
    showToast('Copied as text');
  }

  return (
    <>
      <IconButton
        icon="text"
        label="Convert to text"
        onPress={() => runWithTranscription(showDraft)}
      />
      <IconButton
        icon="copyText"
        label="Copy as text"
        onPress={() => runWithTranscription(copyText)}
      />
    </>
  );
}
