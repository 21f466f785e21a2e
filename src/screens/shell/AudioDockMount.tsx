import { useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import { AudioDock } from '../../features/audio/AudioDock';
import { openDocument } from '../../features/routing/documentRoutes';

const DOCUMENT_SEGMENTS = ['notebook', 'reader'];

/** A component of its own, so that a navigation does not render the root layout again. */
export function AudioDockMount(): ReactNode {
  const segments: readonly string[] = useSegments();
  const isDocumentShown = segments.some((segment) => DOCUMENT_SEGMENTS.includes(segment));
  return <AudioDock isDocumentShown={isDocumentShown} onOpenDocument={openDocument} />;
}
