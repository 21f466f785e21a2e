import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTheme } from '../../ui';
import { RouteErrorScreen } from './errorScreens';

/** On these routes, iOS's back swipe would intercept a stroke or a drag. */
const DRAG_ROUTE_PATTERN = /^(notebook|reader|organiser|scan)\b/;

export function AppStack(): ReactNode {
  const { colors } = useTheme();
  return (
    <Stack
      unstable_screenErrorBoundary={RouteErrorScreen}
      screenOptions={({ route }) => ({
        headerShown: false,
        gestureEnabled: !DRAG_ROUTE_PATTERN.test(route.name),
        contentStyle: { backgroundColor: colors.background },
      })}
    />
  );
}
