import type { ReactNode } from 'react';
import { Text as InlineText } from 'react-native';
import type { Snippet } from '../../domain/text/textSearch';
import { useTheme } from '../theme/theme';

/** The spans of a snippet, for use inside a `Text`, whose size they inherit. */
export function SnippetText({
  snippet: { before, match, after },
}: {
  readonly snippet: Snippet;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      {before}
      <InlineText
        style={{ fontWeight: '600', color: colors.accent, backgroundColor: colors.accentSoft }}
      >
        {match}
      </InlineText>
      {after}
    </>
  );
}
