import { Fragment, type ReactNode } from 'react';
import { Text as NativeText, Platform, type TextStyle } from 'react-native';
import { clampValue } from '../../domain/geometry/geometry';
import type { Word } from '../../domain/structure/words';
import { Text } from '../../ui';
import type { ReflowedBlock } from './reflowedBlock';

const LINE_HEIGHT = 1.5;
const HEADING_LINE_HEIGHT = 1.25;
const SMALL_SIZE = 0.72;
const MONOSPACE_FONT = Platform.OS === 'ios' ? 'Menlo' : 'monospace';

interface BlockTextProps {
  readonly block: ReflowedBlock;
  readonly fontSizeDp: number;
  /** Equal decorations must be one object, so that they also cover the space between two words. */
  readonly getDecoration?: (word: Word) => TextStyle | undefined;
  /** Called when a pointer goes down on a word, before any ancestor becomes the responder. */
  readonly onTouchWord?: (word: Word) => void;
}

function getRelativeSize({ type, sizePt, bodySizePt }: ReflowedBlock): number {
  if (type === 'heading') return clampValue(sizePt / bodySizePt, 1.1, 1.5);
  return type === 'paragraph' ? 1 : 0.88;
}

function getWordStyle({ style, isSmall }: Word, fontSize: number): TextStyle | undefined {
  if (!style?.isBold && !style?.isItalic && style?.face !== 'monospace' && !isSmall)
    return undefined;
  return {
    ...(style?.isBold && { fontWeight: '700' }),
    ...(style?.isItalic && { fontStyle: 'italic' }),
    ...(style?.face === 'monospace' && { fontFamily: MONOSPACE_FONT, fontSize: 0.9 * fontSize }),
    ...(isSmall && { fontSize: SMALL_SIZE * fontSize }),
  };
}

/** Shows the words of a paragraph, a heading, a caption or a footnote at the width of its parent. */
export function BlockText({
  block,
  fontSizeDp,
  getDecoration,
  onTouchWord,
}: BlockTextProps): ReactNode {
  const { type, words } = block;
  const isHeading = type === 'heading';
  const fontSize = fontSizeDp * getRelativeSize(block);
  const decorations = words.map((word) => getDecoration?.(word));
  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      color={isHeading || type === 'paragraph' ? 'text' : 'textMuted'}
      style={{
        fontSize,
        lineHeight: fontSize * (isHeading ? HEADING_LINE_HEIGHT : LINE_HEIGHT),
        fontWeight: isHeading ? '700' : '400',
        userSelect: 'none',
      }}
    >
      {words.map((word, index) => {
        const decoration = decorations[index];
        const isJoined = !decoration || decoration === decorations[index + 1];
        // The types of `Text` omit the responder props, which every platform dispatches to a span.
        const responderProps = onTouchWord && {
          onStartShouldSetResponderCapture: () => {
            onTouchWord(word);
            return false;
          },
        };
        return (
          <Fragment key={index}>
            <NativeText style={[getWordStyle(word, fontSize), decoration]} {...responderProps}>
              {isJoined ? word.text + word.separator : word.text}
            </NativeText>
            {!isJoined && word.separator}
          </Fragment>
        );
      })}
    </Text>
  );
}
