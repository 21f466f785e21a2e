import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PaperThumbnail } from '../../canvas/thumbnails/PageThumbnail';
import type { PaperColor, PaperRuling, PaperStyle } from '../../domain/entities';
import {
  createPaperStyle,
  PAPER_COLORS,
  PAPER_PALETTES,
  PAPER_RULINGS,
  parsePaperStyle,
} from '../../domain/paper';
import {
  ColorSwatch,
  createThemedStyles,
  radii,
  spacing,
  Text,
  TOUCH_TARGET_SIZE_DP,
  Touchable,
} from '../../ui';

const LABELS: Record<PaperRuling | PaperColor, string> = {
  blank: 'Blank',
  lined: 'Lined',
  grid: 'Grid',
  dotted: 'Dotted',
  cornell: 'Cornell',
  music: 'Music',
  white: 'White',
  cream: 'Cream',
  dark: 'Dark',
};

/** Smaller than a real page, so that the ruling is distinct at the size of a preview. */
const PREVIEW_GEOMETRY = { widthPt: 255, heightPt: 330, rotation: 0 } as const;

interface PaperPickerProps {
  readonly value: PaperStyle;
  readonly onChange: (style: PaperStyle) => void;
}

/** A preview of each ruling, in the chosen colour. */
export function PaperPicker({ value, onChange }: PaperPickerProps): ReactNode {
  const styles = useStyles();
  const { ruling, color } = parsePaperStyle(value);
  const renderOption = (
    name: keyof typeof LABELS,
    paperStyle: PaperStyle,
    variant: 'ruling' | 'color',
    preview: ReactNode,
  ): ReactNode => (
    <Touchable
      key={name}
      role="radio"
      aria-label={LABELS[name]}
      aria-checked={paperStyle === value}
      onPress={() => onChange(paperStyle)}
      style={[styles.option, styles[variant], paperStyle === value && styles.selected]}
    >
      {preview}
      <Text variant="label" numberOfLines={1} style={styles.label}>
        {LABELS[name]}
      </Text>
    </Touchable>
  );
  return (
    <>
      <View role="radiogroup" aria-label="Ruling" style={styles.group}>
        {PAPER_RULINGS.map((name) => {
          const paperStyle = createPaperStyle(name, color);
          const preview = (
            <PaperThumbnail
              paperStyle={paperStyle}
              geometry={PREVIEW_GEOMETRY}
              style={styles.preview}
            />
          );
          return renderOption(name, paperStyle, 'ruling', preview);
        })}
      </View>
      <View role="radiogroup" aria-label="Paper colour" style={styles.group}>
        {PAPER_COLORS.map((name) =>
          renderOption(
            name,
            createPaperStyle(ruling, name),
            'color',
            <ColorSwatch color={PAPER_PALETTES[name].background} size={24} />,
          ),
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    minHeight: TOUCH_TARGET_SIZE_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  ruling: { width: '33.3%', gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  color: {
    minWidth: '33.3%',
    flexGrow: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  selected: { backgroundColor: colors.accentSoft },
  label: { flexShrink: 1 },
  preview: { width: 68, height: 88 },
}));
