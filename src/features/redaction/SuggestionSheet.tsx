import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { formatPageRanges } from '../../domain/pages/pageRanges';
import type { PersonalDataType } from '../../domain/redaction/findPersonalData';
import { Button, Checkbox, Sheet, spacing, Text } from '../../ui';
import type { Suggestion } from './suggestions';

const TYPE_LABELS: Record<PersonalDataType, string> = {
  email: 'Email address',
  iban: 'IBAN',
  card: 'Card number',
  phone: 'Phone number',
};
const MAX_LISTED_PAGE_COUNT = 5;
/** A longer list scrolls in a tall sheet, and renders only its visible rows. */
const MAX_FITTED_ROW_COUNT = 20;

interface SuggestionSheetProps {
  readonly suggestions: readonly Suggestion[];
  readonly onMark: (suggestions: readonly Suggestion[]) => void;
  readonly onClose: () => void;
}

function describeSuggestion({ type, pageIndexes }: Suggestion): string {
  const { length } = pageIndexes;
  const pages =
    length > MAX_LISTED_PAGE_COUNT
      ? `${length} pages`
      : `${length === 1 ? 'Page' : 'Pages'} ${formatPageRanges(pageIndexes)}`;
  return `${TYPE_LABELS[type]} · ${pages}`;
}

export function SuggestionSheet({ suggestions, onMark, onClose }: SuggestionSheetProps): ReactNode {
  const [excluded, setExcluded] = useState<readonly Suggestion[]>([]);
  const chosen = suggestions.filter((suggestion) => !excluded.includes(suggestion));
  const isLong = suggestions.length > MAX_FITTED_ROW_COUNT;
  const renderRow = (suggestion: Suggestion): ReactElement => (
    <Checkbox
      key={suggestion.foldedText}
      label={suggestion.text}
      description={describeSuggestion(suggestion)}
      isChecked={!excluded.includes(suggestion)}
      onChange={(isChecked) =>
        setExcluded(
          isChecked ? excluded.filter((other) => other !== suggestion) : [...excluded, suggestion],
        )
      }
    />
  );
  const advice = (
    <Text variant="caption" color="textMuted">
      Names, street addresses and other details aren’t found. Read through the document too.
    </Text>
  );
  return (
    <Sheet
      isVisible
      title="Suggested redactions"
      layout={isLong ? 'fill' : 'fit'}
      onClose={onClose}
      footer={
        <Button
          label={`Mark ${chosen.length} for redaction`}
          isDisabled={chosen.length === 0}
          onPress={() => onMark(chosen)}
        />
      }
    >
      {isLong ? (
        <FlatList
          data={suggestions}
          extraData={excluded}
          keyExtractor={({ foldedText }) => foldedText}
          renderItem={({ item }) => renderRow(item)}
          ListHeaderComponent={advice}
          contentContainerStyle={{ paddingHorizontal: spacing.lg }}
        />
      ) : (
        <>
          {advice}
          <View>{suggestions.map(renderRow)}</View>
        </>
      )}
    </Sheet>
  );
}
