import { BarButton } from '../../editor/BarButton';
import type { EditorFeature } from '../../editor/EditorFeature';
import { MORE_GROUPS } from '../../editor/menuGroups';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import type { ReaderFeature } from '../../editor/reader/ReaderFeature';
import { usePane } from '../../editor/usePane';
import { usePaneBackHandler } from '../../editor/usePaneBackHandler';
import { PhoneSearchBar, PhoneSearchResults } from '../../features/search/PhoneSearch';
import { SearchPanel } from '../../features/search/SearchPanel';
import type { SearchStore } from '../../features/search/SearchStore';
import { useIsTablet, type MenuItem } from '../../ui';
import { PanelSheet } from './PanelSheet';
import { SidePanel } from './SidePanel';

/** Presents search and the `panels` of `features`. Call it from an observer. */
export function usePanelFeature(
  reader: ReaderContext,
  search: SearchStore,
  features: readonly ReaderFeature[],
): EditorFeature {
  const { isWide } = usePane();
  const store = reader.panels;
  const { activePanel } = store;
  const isPhoneSearch = !isWide && activePanel === 'search';
  const isPanelInline = isWide ? activePanel !== null : isPhoneSearch;
  usePaneBackHandler(isPanelInline, () => store.showPanel(null));
  const isTablet = useIsTablet();
  // A notebook's bar on a phone is filled by Add page and Record.
  const hasSearchButton = isTablet || reader.editor.pdf !== null;

  const panels = features.flatMap((feature) => feature.panels ?? []);
  const isBrowsing = isWide && panels.some(({ name }) => name === activePanel);
  const searchProps = {
    search,
    searchTab: features.find((feature) => feature.searchTab)?.searchTab,
    renderAction: features.find((feature) => feature.renderSearchAction)?.renderSearchAction,
  };
  const searchAction = {
    label: 'Search',
    icon: 'search',
    onPress: () => search.focusField(),
  } satisfies MenuItem;
  const menuItems: MenuItem[] = [
    ...panels.map(({ name, label, icon }) => ({
      label,
      icon,
      onPress: () => store.showPanel(name),
    })),
    ...(hasSearchButton ? [] : [searchAction]),
  ];
  return {
    topBar: isPhoneSearch && <PhoneSearchBar {...searchProps} />,
    barActions: (
      <>
        {isTablet && (
          <BarButton
            icon="sidePanel"
            label="Browse"
            isActive={isBrowsing}
            onPress={() => (isBrowsing ? store.showPanel(null) : store.showNavigator())}
          />
        )}
        {hasSearchButton && <BarButton {...searchAction} isActive={activePanel === 'search'} />}
      </>
    ),
    menuItems: menuItems.map((item) => ({ ...item, group: MORE_GROUPS.browse })),
    sidePanel: isWide && (
      <SidePanel store={store} panels={panels} searchContent={<SearchPanel {...searchProps} />} />
    ),
    canvasControls: isPhoneSearch && <PhoneSearchResults {...searchProps} />,
    footer: !isWide && <PanelSheet store={store} panels={panels} />,
  };
}
