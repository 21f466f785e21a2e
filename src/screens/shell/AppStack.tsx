import { Stack } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isWorkspaceActive } from '../../features/routing/documentRoutes';
import { useTheme } from '../../ui';
import { RouteErrorScreen } from './errorScreens';
import { WorkspaceMount, type WorkspaceMountProps } from './WorkspaceMount';

/** On these routes, iOS's back swipe would intercept a stroke or a drag. */
const DRAG_ROUTE_PATTERN = /^(notebook|reader|organiser|scan)\b/;
/** The workspace is no part of the stack, so a transition from or to it would show an empty route. */
const UNANIMATED_ROUTE_PATTERN = /^(notebook|reader|organiser)\b/;

const NavigatorLayer = observer(function NavigatorLayer({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  return (
    <View aria-hidden={isWorkspaceActive()} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
});

/** The navigator, and above it the workspace. */
export function AppStack({ Workspace }: WorkspaceMountProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.fill}>
      <NavigatorLayer>
        <Stack
          unstable_screenErrorBoundary={RouteErrorScreen}
          screenOptions={({ route }) => ({
            headerShown: false,
            gestureEnabled: !DRAG_ROUTE_PATTERN.test(route.name),
            animation: UNANIMATED_ROUTE_PATTERN.test(route.name) ? 'none' : 'default',
            contentStyle: { backgroundColor: colors.background },
          })}
        />
      </NavigatorLayer>
      <WorkspaceMount Workspace={Workspace} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
