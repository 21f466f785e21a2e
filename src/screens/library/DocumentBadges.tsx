import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Document } from '../../domain/entities';
import { Icon, spacing, type IconName } from '../../ui';

interface Badge {
  readonly icon: IconName;
  readonly label: string;
  readonly isFilled?: boolean;
}

/** A notebook consists of notes, so it has no badge for them. */
export function listBadges({ kind, isFavourite, hasNotes, hasRecording }: Document): Badge[] {
  const badges: (Badge | false)[] = [
    hasNotes && kind === 'pdf' && { icon: 'notes', label: 'has notes' },
    hasRecording && { icon: 'audio', label: 'has a recording' },
    isFavourite && { icon: 'star', label: 'favourite', isFilled: true },
  ];
  return badges.filter((badge) => badge !== false);
}

/** Only icons: the entry's accessible name has the labels. */
export function DocumentBadges({
  badges,
  style,
}: {
  readonly badges: readonly Badge[];
  readonly style?: ViewProps['style'];
}): ReactNode {
  if (badges.length === 0) return null;
  return (
    <View style={[styles.row, style]}>
      {badges.map(({ icon, isFilled }) => (
        <Icon key={icon} name={icon} color="accent" size={16} isFilled={isFilled} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.xs } });
