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
  const [selectedPackage, setSelectedPackage] = useState<(typeof licences.packages)[number] | null>(
    null,
  );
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
            onPress={() => setSelectedPackage(item)}
            style={{ marginBottom: spacing.sm }}
          />
        )}
        contentContainerStyle={columnStyle}
      />
      {selectedPackage && (
        <Sheet
          isVisible
          title={selectedPackage.name}
          tabletWidth={620}
          onClose={() => setSelectedPackage(null)}
        >
          <Text variant="caption" color="textMuted" selectable>
            Licence: {selectedPackage.licence}. Source: npmjs.com/package/{selectedPackage.name}
          </Text>
          <Text variant="caption" selectable>
            {selectedPackage.paragraphIndexes
              .map((index) => licences.paragraphs[index])
              .join('\n\n')}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
