import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, createThemedStyles, Icon, radii, spacing, Text, useIsTextLarge } from '../../ui';
import type { CheckStore } from './CheckStore';
import { listFindings, type FindingTarget, type Finding } from './listFindings';
import { applyOptions } from './shareCommands';
import type { ShareStore } from './ShareStore';

interface FindingListProps {
  readonly check: CheckStore;
  /** Omitted where the size has no limit. */
  readonly size?: ShareStore['size'];
  readonly onOpenTarget: (target: FindingTarget) => void;
}

export const FindingList = observer(function FindingList({
  check,
  size,
  onOpenTarget,
}: FindingListProps): ReactNode {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const findings = listFindings(check, size);
  if (findings.length === 0) return null;
  const runAction = ({ action }: Finding): void =>
    'document' in action ? onOpenTarget(action) : void applyOptions(check, action);
  return (
    <View style={styles.list}>
      {findings.map((finding) => (
        <View
          key={finding.type}
          testID="share-finding"
          role="status"
          style={[styles.row, isTextLarge && styles.wrappedRow, !finding.isFixed && styles.openRow]}
        >
          <Icon
            name={finding.isFixed ? 'checkCircle' : 'warning'}
            color={finding.isFixed ? 'accent' : 'danger'}
            size={20}
          />
          <Text variant="caption" style={[styles.message, isTextLarge && styles.wideMessage]}>
            {finding.message}
          </Text>
          <Button
            variant="plain"
            label={finding.actionLabel}
            aria-label={finding.actionName}
            style={styles.action}
            onPress={() => runAction(finding)}
          />
        </View>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  list: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  wrappedRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  openRow: { backgroundColor: colors.dangerSoft },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 0, padding: spacing.sm, paddingRight: 0 },
  // Leaves space on its line for the icon only.
  wideMessage: { flexBasis: '85%', paddingRight: spacing.sm, paddingBottom: 0 },
  action: { paddingHorizontal: spacing.md },
}));
