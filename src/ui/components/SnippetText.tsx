import type { ReactNode } from 'react';
import type { Snippet } from '../../domain/text/textSearch';
import { useTheme } from '../theme/theme';
import { Text } from './Text';

/** The spans of a snippet, for use inside a `Text`. */
export function SnippetText({
  snippet: { before, match, after },
}: {
  readonly snippet: Snippet;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      {before}
      <Text variant="label" color="accent" style={{ backgroundColor: colors.accentSoft }}>
        {match}
      </Text>
      {after}
    </>
  );
}
