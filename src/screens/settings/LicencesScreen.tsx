import { useState, type ReactNode } from 'react';
import {
  ListRow,
  Screen,
  Sheet,
  spacing,
  Text,
  TopBar,
  useColumnStyle,
  VirtualList,
} from '../../ui';
import licences from './licences.json';

export function LicencesScreen(): ReactNode {
  const columnStyle = useColumnStyle();
  const [openPackage, setOpenPackage] = useState<(typeof licences.packages)[number] | null>(null);
  return (
    <Screen>
      <TopBar title="Third-party licences" />
      <VirtualList
        data={licences.packages}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={item.licence}
            onPress={() => setOpenPackage(item)}
            style={{ marginBottom: spacing.sm }}
          />
        )}
        contentContainerStyle={columnStyle}
      />
      {openPackage && (
        <Sheet
          isVisible
          title={openPackage.name}
          tabletWidth={620}
          onClose={() => setOpenPackage(null)}
        >
          <Text variant="caption" color="textMuted" selectable>
            Licence: {openPackage.licence}. Source: npmjs.com/package/{openPackage.name}
          </Text>
          <Text variant="caption" selectable>
            {openPackage.paragraphIndexes.map((index) => licences.paragraphs[index]).join('\n\n')}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
