import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/theme';

interface ScreenProps {
  readonly children: ReactNode;
  /** False lets a canvas or list extend under the home bar; the content then applies the inset. */
  readonly hasBottomInset?: boolean;
}

export function Screen({ children, hasBottomInset = true }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  // In a window on iPadOS, the window controls occupy the top corner.
  const insets = useSafeAreaInsets({ cornerAdaptation: 'vertical' });
  return (
    <View
      role="main"
      style={{
        flex: 1,
        backgroundColor: colors.background,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: hasBottomInset ? insets.bottom : 0,
      }}
    >
      {children}
    </View>
  );
}
