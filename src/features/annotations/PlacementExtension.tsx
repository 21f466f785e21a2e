import { action, makeObservable, observableRef } from 'mobx';
import type { ReactNode } from 'react';
import type { CanvasExtension } from '../../canvas/CanvasExtension';
import type { PagePointer } from '../../canvas/input/pagePointer';
import type { Document } from '../../domain/entities';
import type { OrientedRect } from '../../domain/geometry/pageGeometry';
import type { Storage } from '../../storage/api/Storage';
import { Button, spacing, Text } from '../../ui';
import { createNotebookForPdf } from '../../documents/notebooks/createNotebook';
import { createIconRect } from '../../domain/items/annotationFactory';
import type { AnnotationStore } from './AnnotationStore';
import { openLinkedNotebook } from './linkedNotebook';
import { NotebookPicker } from '../../editor/NotebookPicker';
import { ToolTray } from '../../editor/ToolTray';

interface Placement {
  readonly pageId: string;
  readonly rect: OrientedRect;
}

/** Places a sticky note or the marker of a handwritten insert where the user taps. */
export class PlacementExtension implements CanvasExtension {
  /** An insert whose notebook is being chosen. */
  private pendingInsert: Placement | null = null;

  constructor(
    private readonly annotations: AnnotationStore,
    private readonly document: Document,
    private readonly storage: Pick<Storage, 'library' | 'settings'>,
  ) {
    makeObservable<this, 'pendingInsert' | 'setPendingInsert'>(this, {
      pendingInsert: observableRef,
      setPendingInsert: action,
    });
  }

  handleTap({ pageId, pageIndex, point }: PagePointer): boolean {
    const { tools, viewport, reportError } = this.annotations.editor;
    const type = tools.activeTool;
    if (type !== 'sticky' && type !== 'handwrittenInsert') return false;
    const rect = createIconRect(viewport.getPageGeometry(pageIndex), point);
    tools.selectTool('read');
    if (type === 'handwrittenInsert') this.setPendingInsert({ pageId, rect });
    else this.annotations.beginStickyNote(pageId, rect).catch(reportError);
    return true;
  }

  renderOverlay(): ReactNode {
    const { pendingInsert } = this;
    const { tools, reportError } = this.annotations.editor;
    if (pendingInsert) {
      return (
        <NotebookPicker
          onSelect={(notebook) => void this.addInsert(pendingInsert, notebook).catch(reportError)}
          onClose={() => this.setPendingInsert(null)}
        />
      );
    }
    if (tools.activeTool !== 'sticky' && tools.activeTool !== 'handwrittenInsert') return null;
    return (
      <ToolTray>
        <Text role="status" style={{ flexShrink: 1, paddingLeft: spacing.lg }}>
          Tap where the {tools.activeTool === 'sticky' ? 'note' : 'marker'} goes
        </Text>
        <Button variant="plain" label="Cancel" onPress={() => tools.selectTool('read')} />
      </ToolTray>
    );
  }

  private setPendingInsert(placement: Placement | null): void {
    this.pendingInsert = placement;
  }

  private async addInsert(
    { pageId, rect }: Placement,
    existingNotebook: Document | null,
  ): Promise<void> {
    this.setPendingInsert(null);
    const { id: linkedNotebookId } =
      existingNotebook ?? (await createNotebookForPdf(this.storage, this.document));
    const hasCreatedNotebook = existingNotebook === null;
    await this.annotations.addAnnotation(pageId, [rect], {
      type: 'handwrittenInsert',
      linkedNotebookId,
      hasCreatedNotebook,
    });
    if (hasCreatedNotebook)
      openLinkedNotebook(this.annotations.editor, this.storage, linkedNotebookId);
  }
}
