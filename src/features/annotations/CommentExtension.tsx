import { action, makeObservable, observableRef } from 'mobx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CanvasExtension, PagePointer } from '../../canvas/CanvasExtension';
import type { ToolStore } from '../../canvas/ToolStore';
import { containsPoint, inflateRect } from '../../domain/geometry';
import type { EmbeddedAnnotation } from '../../domain/pdfContent';
import type { PdfDocument } from '../../pdf/PdfDocument';
import { Sheet, showError, Text } from '../../ui';
import { MARK_TYPES } from './annotationTypes';

const TAP_TOLERANCE_DP = 6;

/** Shows the comments that another app attached to a tapped mark. They cannot be edited. */
export class CommentExtension implements CanvasExtension {
  private comments: readonly EmbeddedAnnotation[] = [];

  constructor(
    private readonly pdf: Pick<PdfDocument, 'getEmbeddedAnnotations'>,
    private readonly tools: ToolStore,
  ) {
    makeObservable<this, 'comments' | 'showComments'>(this, {
      comments: observableRef,
      showComments: action,
    });
  }

  handleTap({ pageIndex, point, scale }: PagePointer): boolean {
    if (this.tools.activeTool !== 'read') return false;
    // Free text is already legible on the page.
    const isTappedComment = ({ type, noteText, rects }: EmbeddedAnnotation): boolean =>
      type !== 'freeText' &&
      !!noteText &&
      rects.some((rect) => containsPoint(inflateRect(rect, TAP_TOLERANCE_DP / scale), point));
    this.pdf.getEmbeddedAnnotations(pageIndex, 1).then(
      (annotations) => this.showComments(annotations.filter(isTappedComment)),
      (error: unknown) => showError(error, 'Couldn’t read the comments'),
    );
    return false;
  }

  renderOverlay(): ReactNode {
    return (
      <Sheet
        isVisible={this.comments.length > 0}
        title="Comment"
        closeLabel="Close"
        onClose={() => this.showComments([])}
      >
        {this.comments.map(({ type, author, noteText }, index) => (
          <View key={index}>
            <Text variant="caption" color="textMuted">
              {author || MARK_TYPES[type].label}
            </Text>
            <Text selectable>{noteText}</Text>
          </View>
        ))}
      </Sheet>
    );
  }

  private showComments(comments: readonly EmbeddedAnnotation[]): void {
    this.comments = comments;
  }
}
