import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/AppServices';

/** An empty element that is busy while any of the user's data is not stored yet. */
export const SaveStatusMarker = observer(function SaveStatusMarker(): ReactNode {
  const { isSaved } = useServices().storage.saveStatus;
  return <View testID="save-status" aria-busy={!isSaved} style={styles.marker} />;
});

const styles = StyleSheet.create({ marker: { position: 'absolute' } });
