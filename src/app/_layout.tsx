import type { ReactNode } from 'react';
import { RootLayout } from '../screens/shell/RootLayout';
import type * as WorkspaceModule from '../screens/workspace/WorkspaceScreen';

export { RootErrorScreen as ErrorBoundary } from '../screens/shell/errorScreens';

/** Evaluates the workspace's modules at its first render, which follows start-up. */
function LazyWorkspace(props: WorkspaceModule.WorkspaceScreenProps): ReactNode {
  const { WorkspaceScreen } =
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- import() would split the bundle.
    require('../screens/workspace/WorkspaceScreen') as typeof WorkspaceModule;
  return <WorkspaceScreen {...props} />;
}

export default function Layout(): ReactNode {
  return <RootLayout Workspace={LazyWorkspace} />;
}
