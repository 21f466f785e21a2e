import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { StartupContext, type Startup } from './screens/shell/Startup';

const routeContext = require.context('./app');

export function AppRoot({ startup }: { readonly startup: Startup }): ReactNode {
  return (
    <StartupContext value={startup}>
      <ExpoRoot context={routeContext} />
    </StartupContext>
  );
}
