import type { ReactNode } from 'react';
import { AudioDock } from '../../features/audio/AudioDock';
import { openDocument } from '../../features/routing/documentRoutes';
import { useIsDocumentRoute } from './useIsDocumentRoute';

/** A component of its own, so that a navigation does not render the root layout again. */
export function AudioDockMount(): ReactNode {
  return <AudioDock isDocumentShown={useIsDocumentRoute()} onOpenDocument={openDocument} />;
}
