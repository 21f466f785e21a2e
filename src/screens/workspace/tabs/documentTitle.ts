import type { Document } from '../../../domain/entities';
import type { NavigationStore } from '../../../editor/navigation/NavigationStore';
import type { IconName } from '../../../ui';

export function formatCurrentPage(navigation: NavigationStore): string {
  const label = navigation.getPageLabel(navigation.currentPageIndex);
  const pageNumber = String(navigation.currentPageIndex + 1);
  const position = `${pageNumber} of ${navigation.pages.length}`;
  return label === pageNumber ? position : `${label} (${position})`;
}

export function getDocumentIcon({ kind, encrypted }: Document): IconName {
  return encrypted ? 'lock' : kind;
}
