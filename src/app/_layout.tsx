import type { ReactNode } from 'react';
import { RootLayout } from '../screens/shell/RootLayout';

export { RootErrorScreen as ErrorBoundary } from '../screens/shell/errorScreens';

function loadWorkspace(): void {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- import() would split the bundle.
  require('../screens/workspace/WorkspaceScreen');
}

export default function Layout(): ReactNode {
  return <RootLayout loadWorkspace={loadWorkspace} />;
}
