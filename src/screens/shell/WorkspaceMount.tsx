import { useEffect, useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { RouteErrorScreen } from './errorScreens';
import { useIsDocumentRoute } from './useIsDocumentRoute';

/** Lets the first screen load before the workspace does. */
const MOUNT_DELAY_MS = 300;

export interface WorkspaceMountProps {
  readonly Workspace: ComponentType<{ readonly errorScreen: ReactNode }>;
}

/** Mounts the workspace once: shortly after start-up, or for an earlier document route. */
export function WorkspaceMount({ Workspace }: WorkspaceMountProps): ReactNode {
  const [isMounted, setIsMounted] = useState(false);
  if (useIsDocumentRoute() && !isMounted) setIsMounted(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsMounted(true), MOUNT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  const workspace = useMemo(() => <Workspace errorScreen={<RouteErrorScreen />} />, [Workspace]);
  return isMounted && workspace;
}
