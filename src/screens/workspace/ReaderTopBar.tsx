import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui';
import { usePane } from '../../editor/usePane';
import type { NavigationStore } from '../../editor/navigation/NavigationStore';
import { showGoToPageDialog } from '../../features/navigator/showGoToPageDialog';
import type { ReaderFeature, ReaderPanel } from '../../editor/reader/ReaderFeature';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import { DocumentTopBar } from './DocumentTopBar';

/** The other panels are under More, and are tabs of this one's sheet. */
const PHONE_PANEL_BUTTON_COUNT = 1;

interface ReaderTopBarProps {
  readonly reader: ReaderContext;
  readonly title: string;
  readonly features: readonly ReaderFeature[];
  readonly panels: readonly ReaderPanel[];
  readonly onSearch: () => void;
}

function formatCurrentPage(navigation: NavigationStore): string {
  const label = navigation.getPageLabel(navigation.currentPageIndex);
  const pageNumber = String(navigation.currentPageIndex + 1);
  const position = `${pageNumber} of ${navigation.pages.length}`;
  return label === pageNumber ? position : `${label} (${position})`;
}

export const ReaderTopBar = observer(function ReaderTopBar({
  reader,
  title,
  features,
  panels,
  onSearch,
}: ReaderTopBarProps): ReactNode {
  const { isWide } = usePane();
  const activePanel = isWide ? reader.panels.activePanel : null;
  const pageText = formatCurrentPage(reader.navigation);
  const buttonCount = isWide ? panels.length : PHONE_PANEL_BUTTON_COUNT;
  const panelActions = panels.map(({ name, label, icon }) => ({
    label,
    icon,
    isActive: name === activePanel,
    onPress: () => reader.panels.showPanel(name === activePanel ? null : name),
  }));
  const panelButtons: ReaderFeature = {
    barActions: (
      <>
        <IconButton
          icon="search"
          label="Search"
          isActive={activePanel === 'search'}
          onPress={onSearch}
        />
        {panelActions.slice(0, buttonCount).map((action) => (
          <IconButton key={action.label} {...action} />
        ))}
      </>
    ),
    menuItems: panelActions.slice(buttonCount),
  };
  return (
    <DocumentTopBar
      title={title}
      subtitle={pageText}
      titleAction={{
        label: `${title}, ${pageText}`,
        onPress: () => void showGoToPageDialog(reader.navigation),
      }}
      features={[panelButtons, ...features]}
    />
  );
});
