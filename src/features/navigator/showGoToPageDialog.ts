import { showTextDialog } from '../../ui';
import type { NavigationStore } from '../../editor/navigation/NavigationStore';
import { findLabelledPageIndex } from '../../editor/navigation/pageLabels';

export async function showGoToPageDialog(navigation: NavigationStore): Promise<void> {
  const pageCount = navigation.pages.length;
  const rangeText = `${navigation.getPageLabel(0)} to ${navigation.getPageLabel(pageCount - 1)}`;
  await showTextDialog({
    title: 'Go to page',
    label: `Page (${rangeText})`,
    confirmLabel: 'Go',
    inputMode: navigation.pageLabels?.some((label) => /\D/.test(label)) ? 'text' : 'numeric',
    onSubmit: (input) => {
      const pageIndex = findLabelledPageIndex(navigation.pageLabels, pageCount, input);
      if (pageIndex === null) return `Enter a page from ${rangeText}.`;
      void navigation.jumpTo({ pageIndex, point: null });
      return null;
    },
  });
}
