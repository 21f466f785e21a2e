import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Button,
  createThemedStyles,
  Icon,
  radii,
  showError,
  spacing,
  Text,
  Touchable,
  useIsTextLarge,
  type IconName,
} from '../../ui';
import { SMALL_SIZE_LIMIT_BYTES } from './listFindings';
import { applyOptions, promptForPages, promptForPassword } from './shareCommands';
import type { ShareStore } from './ShareStore';

interface Option {
  readonly label: string;
  readonly icon: IconName;
  readonly isActive: boolean;
  readonly onPress: () => Promise<void> | void;
}

function listOptions(store: ShareStore): Option[] {
  const { documents } = store;
  const { pageIndexes, maxSizeBytes, password, isClean } = store.options;
  const keepPassword = (): void => store.check.updateOptions({ password: undefined });
  const options: (Option | false)[] = [
    documents.length === 1 &&
      documents[0].pageCount !== 1 && {
        label: 'Pages',
        icon: 'pages',
        isActive: !!pageIndexes,
        onPress: () => promptForPages(store),
      },
    {
      label: 'Reduce size',
      icon: 'shrink',
      isActive: !!maxSizeBytes,
      onPress: () =>
        applyOptions(store.check, {
          maxSizeBytes: maxSizeBytes ? undefined : SMALL_SIZE_LIMIT_BYTES,
        }),
    },
    documents.some(({ encrypted }) => !encrypted) && {
      label: 'Add password',
      icon: 'lock',
      isActive: !!password,
      onPress: password ? keepPassword : () => promptForPassword(store),
    },
    documents.some(({ encrypted }) => encrypted) && {
      label: 'Remove password',
      icon: 'unlock',
      isActive: password === null,
      onPress:
        password === null ? keepPassword : () => applyOptions(store.check, { password: null }),
    },
    documents.some(({ kind }) => kind === 'pdf') && {
      label: 'Clean copy',
      icon: 'clean',
      isActive: !!isClean,
      onPress: () => store.check.updateOptions({ isClean: !isClean }),
    },
  ];
  return options.filter((option) => option !== false);
}

/** Null if no file has or had a password. */
function describeProtection({ documents, options }: ShareStore): string | null {
  if (options.password === null) return 'Anyone who gets the copy can open it.';
  const protectedDocument = documents.find(({ encrypted }) => encrypted);
  if (!protectedDocument) return null;
  if (documents.length === 1) return 'The copy keeps its password, except in print.';
  return options.isCombined
    ? `The PDF opens with the password of “${protectedDocument.name}”.`
    : 'Protected PDFs keep their passwords, except in print.';
}

/** Showing the password lets the user find a typing error before the recipient does. */
function AddedPassword({ password }: { readonly password: string }): ReactNode {
  const styles = useStyles();
  const [isShown, setIsShown] = useState(false);
  return (
    <View style={styles.password}>
      <Text variant="caption" color="textMuted" style={styles.passwordText}>
        {`Opens only with ${isShown ? `“${password}”` : 'your password'}, except in print.`}
      </Text>
      <Button
        variant="plain"
        label={isShown ? 'Hide' : 'Show'}
        onPress={() => setIsShown(!isShown)}
      />
    </View>
  );
}

/** One row of toggles, each of which changes the copy. */
export const OptionBar = observer(function OptionBar({
  store,
}: {
  readonly store: ShareStore;
}): ReactNode {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { password } = store.options;
  const protection = describeProtection(store);
  return (
    <View style={styles.section}>
      <View style={styles.bar}>
        {listOptions(store).map(({ label, icon, isActive, onPress }) => (
          <Touchable
            key={label}
            aria-label={label}
            isActive={isActive}
            style={[
              styles.option,
              isTextLarge && styles.wideOption,
              isActive && styles.activeOption,
            ]}
            onPress={() => void onPress()?.catch(showError)}
          >
            <Icon name={icon} color={isActive ? 'onAccent' : 'accent'} size={20} />
            <Text variant="caption" color={isActive ? 'onAccent' : 'accent'} style={styles.label}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
      {password ? (
        <AddedPassword password={password} />
      ) : (
        protection !== null && (
          <Text variant="caption" color="textMuted">
            {protection}
          </Text>
        )
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  section: { gap: spacing.xs },
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  option: {
    flexGrow: 1,
    minWidth: 52,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: spacing.xs + 2,
    borderRadius: radii.control,
  },
  wideOption: { flexBasis: '45%' },
  activeOption: { backgroundColor: colors.accent },
  label: { fontSize: 12, textAlign: 'center' },
  password: { flexDirection: 'row', alignItems: 'center' },
  passwordText: { flex: 1 },
}));
