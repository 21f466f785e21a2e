import { router } from 'expo-router';
import { useState } from 'react';
import type { Editor } from '../../editor/Editor';
import type { EditorFeature } from '../../editor/EditorFeature';
import { runAfterSaving } from '../../editor/runAfterSaving';
import { usePane } from '../../editor/usePane';
import { ShareSheet } from '../../features/share/ShareSheet';
import { IconButton, type MenuItem } from '../../ui';

/** "Share" and "Organise pages", with `pageItems` between them. Call it from an observer. */
export function useDocumentActions(editor: Editor, pageItems: readonly MenuItem[]): EditorFeature {
  const { document } = editor.session;
  const { isWide } = usePane();
  const [isShareSheetVisible, setIsShareSheetVisible] = useState(false);
  const shareItem = {
    label: 'Share',
    icon: 'share',
    onPress: () => runAfterSaving(editor, 'Couldn’t share', () => setIsShareSheetVisible(true)),
  } satisfies MenuItem;
  const openOrganiser = (): void => router.push(`/organiser/${document.id}`);
  return {
    barActions: isWide && <IconButton {...shareItem} />,
    menuItems: [
      ...(isWide ? [] : [shareItem]),
      ...pageItems,
      {
        label: 'Organise pages',
        icon: 'pages',
        onPress: () => runAfterSaving(editor, 'Couldn’t open the pages', openOrganiser),
      },
    ],
    footer: (
      <ShareSheet
        document={document}
        isVisible={isShareSheetVisible}
        onClose={() => setIsShareSheetVisible(false)}
      />
    ),
  };
}
