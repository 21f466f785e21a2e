import type {
  RecognitionFailure,
  RecognitionJob,
  TextRecogniser,
} from '../../documents/recognition/TextRecogniser';
import type { Editor } from '../../editor/Editor';

/** The recognition of the document that `editor` shows. The getters are observable. */
export class DocumentRecognition {
  private readonly documentId: string;

  constructor(
    private readonly recogniser: TextRecogniser,
    private readonly editor: Editor,
  ) {
    this.documentId = editor.session.document.id;
  }

  get job(): Readonly<RecognitionJob> | undefined {
    return this.recogniser.getJob(this.documentId);
  }

  get failure(): RecognitionFailure | undefined {
    return this.recogniser.getFailure(this.documentId);
  }

  get isEncrypted(): boolean {
    return this.editor.session.document.encrypted;
  }

  startAtCurrentPage(): void {
    const { model, viewport } = this.editor;
    this.recogniser.prioritiseDocument(this.documentId, model.pages[viewport.currentPageIndex].id);
  }

  cancelJob(): void {
    this.recogniser.cancelJob(this.documentId);
  }
}
