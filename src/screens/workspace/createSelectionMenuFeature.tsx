import { Fragment } from 'react';
import type { EditorFeature } from '../../editor/EditorFeature';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import type { ReaderFeature } from '../../editor/reader/ReaderFeature';
import { TextSelectionMenu } from '../../editor/textSelection/TextSelectionMenu';
import type { SearchStore } from '../../features/search/SearchStore';

/** The menu of a text selection, with the `selectionActions` of `features`. */
export function createSelectionMenuFeature(
  reader: ReaderContext,
  search: SearchStore,
  features: readonly ReaderFeature[],
): EditorFeature {
  return {
    canvasControls: (
      <TextSelectionMenu
        editor={reader.editor}
        structureSource={reader.structureSource}
        selection={reader.textSelection}
        onFindText={(text) => search.findText(text)}
        trailingActions={features.map(({ trailingSelectionActions }, index) => (
          <Fragment key={index}>{trailingSelectionActions}</Fragment>
        ))}
      >
        {features.map(({ selectionActions }, index) => (
          <Fragment key={index}>{selectionActions}</Fragment>
        ))}
      </TextSelectionMenu>
    ),
  };
}
