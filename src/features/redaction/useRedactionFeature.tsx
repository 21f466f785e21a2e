import { when } from 'mobx';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AbortError } from '../../domain/task';
import { MORE_GROUPS } from '../../editor/menuGroups';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import type { ReaderFeature } from '../../editor/reader/ReaderFeature';
import { runAfterSaving } from '../../editor/runAfterSaving';
import { useServices } from '../../services/AppServices';
import { Button, spacing, type MenuItem } from '../../ui';
import { AreaTool } from './AreaTool';
import { MarkHandler } from './MarkHandler';
import { loadSuggestions, locateHits, markText, saveRedactedCopy } from './redactionCommands';
import { RedactionBar } from './RedactionBar';
import { RedactionStore } from './RedactionStore';
import { locateSuggestions, type Suggestion } from './suggestions';
import { SuggestionSheet } from './SuggestionSheet';

/** Reads the marks only after the first view is drawn, so that they do not delay it. */
function useRedactionStore({ editor, reportError }: ReaderContext): RedactionStore {
  const { items } = useServices().storage;
  const store = useMemo(() => new RedactionStore(editor), [editor]);
  const { pdfPages } = editor.session;
  useEffect(() => {
    // A page edit or a new version replaces `pdfPages`, and changes items without a `ChangeSet`.
    if (!pdfPages) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const observeMarks = (): void =>
      void store
        .observeMarks(items, signal)
        .catch((error: unknown) => error instanceof AbortError || reportError(error));
    when(() => editor.hasDrawnView, observeMarks, { signal });
    return () => controller.abort();
  }, [store, editor, pdfPages, items, reportError]);
  return store;
}

/** Marks content for redaction, and applies the marks. Call it from an observer. */
export function useRedactionFeature(reader: ReaderContext): ReaderFeature {
  const services = useServices();
  const { editor, textSelection } = reader;
  const store = useRedactionStore(reader);
  const [suggestions, setSuggestions] = useState<Suggestion[] | null>(null);
  // The tool stays active when a change of the pages replaces `reader`.
  const latestReader = useRef(reader);
  useEffect(() => void (latestReader.current = reader), [reader]);
  const [tool] = useState(
    () =>
      new AreaTool(editor, () => void loadSuggestions(latestReader.current).then(setSuggestions)),
  );
  const handler = useMemo(() => new MarkHandler(store, tool), [store, tool]);
  const { marks } = store;
  // Any change of the marks shows the bar again.
  const [dismissedMarks, setDismissedMarks] = useState(marks);
  const isBarVisible = marks.length > 0 && marks !== dismissedMarks;

  const applyMarks = (): void =>
    runAfterSaving(editor, 'Couldn’t redact', () => saveRedactedCopy(services, reader));
  const markSelection = (): void => {
    store.addMarks(
      (textSelection.activeSelection ?? []).map(({ pageIndex, rects }) => ({
        pageId: editor.model.pages[pageIndex].id,
        origin: 'selection',
        rects,
        quotedText: null,
      })),
    );
    textSelection.clearSelection();
  };
  const markSuggestions = (chosen: readonly Suggestion[]): void => {
    setSuggestions(null);
    editor.tools.exitTool(tool);
    void markText(reader, store, (options) => locateSuggestions(reader, chosen, options));
  };
  const markItems: MenuItem[] = [
    { label: 'Apply redactions', icon: 'check', onPress: applyMarks },
    { label: 'Clear redactions', icon: 'trash', onPress: () => store.removeMarks(marks) },
  ];
  const menuItems: MenuItem[] = [
    { label: 'Mark for redaction', icon: 'redact', onPress: () => editor.tools.selectTool(tool) },
    ...(marks.length > 0 ? markItems : []),
  ];
  return {
    appliesTo: 'pdf',
    handlers: [handler],
    menuItems: menuItems.map((item) => ({ ...item, group: MORE_GROUPS.document })),
    trailingSelectionActions: (
      <Button variant="plain" label="Redact" onPress={markSelection} style={styles.button} />
    ),
    renderSearchAction: (hits) => (
      <Button
        variant="plain"
        label="Redact all"
        onPress={() => void markText(reader, store, (options) => locateHits(editor, hits, options))}
        style={styles.button}
      />
    ),
    header: isBarVisible && (
      <RedactionBar
        markCount={marks.length}
        onApply={applyMarks}
        onDismiss={() => setDismissedMarks(marks)}
      />
    ),
    footer: suggestions && (
      <SuggestionSheet
        suggestions={suggestions}
        onMark={markSuggestions}
        onClose={() => setSuggestions(null)}
      />
    ),
  };
}

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.md } });
