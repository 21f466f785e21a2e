import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { needsRewrite } from '../../documents/export/shareOptions';
import type { Document } from '../../domain/entities';
import type { DocumentTarget } from '../../editor/reader/Workspace';
import { useServices } from '../../services/AppServices';
import {
  Button,
  formatCount,
  runWithProgress,
  SegmentedControl,
  Sheet,
  spacing,
  useIsTextLarge,
  type IconName,
} from '../../ui';
import { DestinationButtons } from './DestinationButtons';
import { DocumentOrderList } from './DocumentOrderList';
import { ExportOptionsPicker } from './ExportOptionsPicker';
import { EXPORT_PROMPTS } from './exportPrompts';
import { FileRow } from './FileRow';
import { FindingList } from './FindingList';
import { ShareLectureSection } from './lecture/ShareLectureSection';
import { OptionBar } from './OptionBar';
import { ReductionPanel } from './ReductionPanel';
import {
  exportSummary,
  saveFile,
  sendEditableCopy,
  sendFiles,
  sendImages,
  type SendContext,
} from './shareCommands';
import { ShareStore } from './ShareStore';

const GROUPING_OPTIONS = [
  { value: false, label: 'Separate files' },
  { value: true, label: 'One PDF' },
];

interface ShareSheetProps {
  /** In selection order. Only their value at the sheet's opening counts. */
  readonly documents: readonly Document[];
  readonly onClose: () => void;
  readonly onOpenDocument: (document: Document, target?: DocumentTarget) => void;
}

interface OtherFormat {
  readonly label: string;
  readonly icon: IconName;
  readonly onPress: () => void;
}

function getTitle(documents: readonly Document[]): string {
  if (documents.length > 1) return `Share ${formatCount(documents.length, 'document')}`;
  return documents[0].kind === 'notebook' ? 'Share as PDF' : 'Share or print';
}

/** The ways to use the copy other than sending it as a PDF. */
function listOtherFormats(
  context: SendContext,
  onOpen: (document: Document) => void,
): OtherFormat[] {
  const { store } = context;
  const isSingle = store.documents.length === 1;
  const formats: (OtherFormat | false)[] = [
    store.hasOneFile &&
      needsRewrite(store.request) && {
        label: 'Save to library',
        icon: 'library',
        onPress: () => saveFile(context, onOpen),
      },
    isSingle && { label: 'PNG images', icon: 'image', onPress: () => sendImages(context) },
    isSingle &&
      store.documents[0].kind === 'pdf' && {
        label: 'Export summary',
        icon: 'notes',
        onPress: () => exportSummary(context),
      },
    // It holds the whole document, so it is not offered beside an option that removes something.
    isSingle &&
      !needsRewrite(store.request) &&
      store.options.content === 'notes' &&
      !store.options.shouldApplyFileRedactions &&
      store.options.hiddenWords !== 'remove' && {
        label: 'Send editable copy',
        icon: 'duplicate',
        onPress: () => sendEditableCopy(context),
      },
  ];
  return formats.filter((format) => format !== false);
}

/** Mount it for each opening, so that a private notebook or a password never stays selected. */
export const ShareSheet = observer(function ShareSheet(props: ShareSheetProps): ReactNode {
  const { onClose, onOpenDocument } = props;
  const appServices = useServices();
  const [store] = useState(
    () => new ShareStore({ ...appServices, ...EXPORT_PROMPTS }, props.documents),
  );
  useEffect(() => store.open(), [store]);
  useEffect(() => appServices.pdfEngine.prepareWriter(), [appServices]);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  // The option bar stays in view when the sheet scrolls to the panel below it, unless large text
  // makes it fill the sheet.
  const optionBarHeightDp = useRef(0);
  const isTextLarge = useIsTextLarge();
  const { documents, options } = store;
  const context: SendContext = {
    services: {
      ...appServices,
      ...store.check.services,
      runTask: (task) => runWithProgress('Preparing the file…', task),
    },
    appServices,
    store,
    onClose,
  };
  const formats = listOtherFormats(context, onOpenDocument);

  return (
    <Sheet
      isVisible
      title={getTitle(documents)}
      onClose={onClose}
      scrollRef={scrollRef}
      // A finding can arrive at any moment, and must not move a button under the finger.
      footer={<DestinationButtons onSend={(destination) => sendFiles(context, destination)} />}
    >
      {documents.length > 1 && (
        <SegmentedControl
          label="Send as"
          options={GROUPING_OPTIONS}
          value={!!options.isCombined}
          onChange={(isCombined) => store.check.updateOptions({ isCombined })}
        />
      )}
      <FileRow store={store} />
      <FindingList
        check={store.check}
        size={store.size}
        onOpenTarget={({ document, ...target }) => {
          onClose();
          onOpenDocument(document, target);
        }}
      />
      {options.isCombined && <DocumentOrderList store={store} />}
      <ExportOptionsPicker
        documents={documents}
        value={options}
        isClean={options.isClean}
        onChange={(change) => store.check.updateOptions(change)}
      />
      <View onLayout={({ nativeEvent }) => (optionBarHeightDp.current = nativeEvent.layout.height)}>
        <OptionBar store={store} />
      </View>
      {options.maxSizeBytes !== undefined && (
        <ReductionPanel
          store={store}
          maxSizeBytes={options.maxSizeBytes}
          onAppear={(y) =>
            scrollRef.current?.scrollTo({
              y: y - (isTextLarge ? 0 : optionBarHeightDp.current) - spacing.lg,
            })
          }
        />
      )}
      {documents.length === 1 && (
        <ShareLectureSection document={documents[0]} shareOptions={options} onClose={onClose} />
      )}
      {formats.length > 0 && (
        <View style={styles.formats}>
          {formats.map((format) => (
            <Button key={format.label} {...format} variant="plain" style={styles.format} />
          ))}
        </View>
      )}
    </Sheet>
  );
});

const styles = StyleSheet.create({
  formats: { flexDirection: 'row', flexWrap: 'wrap', marginBottom: -spacing.md },
  format: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
