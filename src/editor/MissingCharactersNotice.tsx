import { useEffect, useState, type ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { showError, Text } from '../ui';
import { useServices } from '../services/AppServices';

/** The Latin font has every other character, so most text needs no engine call. */
const NON_LATIN_CHARACTER_PATTERN = /[^\p{ASCII}\u00a0-\u017f]/gu;
const MAX_LISTED_CHARACTER_COUNT = 8;

interface MissingCharactersNoticeProps {
  readonly text: string;
  /** Where the text is drawn in the bundled fonts, such as "on the page". */
  readonly destination: string;
  readonly style?: TextProps['style'];
}

/** Lists the characters of `text` that no bundled font has. */
export function MissingCharactersNotice({
  text,
  destination,
  style,
}: MissingCharactersNoticeProps): ReactNode {
  const { pdfEngine } = useServices();
  const [missingCharacters, setMissingCharacters] = useState<string[]>([]);
  const candidates = [...new Set(text.match(NON_LATIN_CHARACTER_PATTERN))].join('');
  useEffect(() => {
    if (!candidates) return undefined;
    const controller = new AbortController();
    pdfEngine
      .callService('layout', 'findMissingCharacters', candidates, { signal: controller.signal })
      .then(setMissingCharacters, (error: unknown) => showError(error, 'Couldn’t check the text'));
    return () => controller.abort();
  }, [pdfEngine, candidates]);

  const characters = missingCharacters.filter((character) => candidates.includes(character));
  if (characters.length === 0) return null;
  const list = characters.slice(0, MAX_LISTED_CHARACTER_COUNT).join(' ');
  const suffix = characters.length > MAX_LISTED_CHARACTER_COUNT ? ' and others' : '';
  const shape = characters.length === 1 ? 'an empty box' : 'empty boxes';
  return (
    <Text variant="caption" color="danger" role="alert" style={style}>
      {`The app’s fonts don’t have ${list}${suffix}, so you’ll see ${shape} ${destination}.`}
    </Text>
  );
}
