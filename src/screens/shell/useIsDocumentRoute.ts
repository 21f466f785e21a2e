import { useSegments } from 'expo-router';

const DOCUMENT_ROUTE_PATTERN = /^(notebook|reader)\b/;

/** Whether the focused route is the workspace's. The caller renders again at each navigation. */
export function useIsDocumentRoute(): boolean {
  const segments: readonly string[] = useSegments();
  return DOCUMENT_ROUTE_PATTERN.test(segments.join('/'));
}
