import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { FlatList, useWindowDimensions, View, type TextInput, type ViewProps } from 'react-native';
import {
  MAX_FIELD_LENGTH,
  splitOptionValues,
  maskPassword,
  type FormField,
} from '../../domain/forms/formField';
import { foldText } from '../../domain/text/foldText';
import {
  Button,
  Checkbox,
  createThemedStyles,
  IconButton,
  radii,
  spacing,
  Text,
  TextField,
  useFontScale,
} from '../../ui';
import { MissingCharactersNotice } from '../../editor/MissingCharactersNotice';
import { KeyboardSpacer } from '../../ui/components/KeyboardSpacer';
import type { FieldWidget, FormStore } from './FormStore';
import { useOptionLabels } from './useOptionLabels';

const MAX_UNFILTERED_OPTION_COUNT = 12;
const MAX_INPUT_LINE_COUNT = 4;
const MIN_STACKED_LAYOUT_HEIGHT_DP = 500;
const HORIZONTAL_OPTION_WIDTH_DP = 184;

interface FieldProps {
  readonly store: FormStore;
  readonly field: FormField;
  readonly label: string;
  readonly value: string;
  /** In a short window, the input shares the header's row and the options form one row. */
  readonly isCompact: boolean;
}

function hasFilter({ acceptsText, options }: FormField): boolean {
  return !acceptsText && options.length > MAX_UNFILTERED_OPTION_COUNT;
}

/** Stays mounted from one text field to the next, so that the keyboard stays open. */
function FieldInput({
  store,
  field,
  label,
  value,
  isCompact,
  style,
}: FieldProps & Pick<ViewProps, 'style'>): ReactNode {
  // The stored value is masked, and replacing a native input's text would disturb typing.
  const [typedText, setTypedText] = useState('');
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  useEffect(() => {
    if (field.type === 'text') inputRef.current?.focus();
  }, [field]);
  return (
    <TextField
      ref={inputRef}
      testID="form-field-input"
      label={label}
      isLabelHidden
      value={field.isPassword && maskPassword(typedText) === value ? typedText : value}
      placeholder={store.results.getResult(field).value}
      multiline={field.isMultiline}
      numberOfLines={field.isMultiline && !isCompact ? MAX_INPUT_LINE_COUNT : 1}
      secureTextEntry={field.isPassword}
      autoCorrect={field.isMultiline}
      autoCapitalize={field.isPassword || /e-?mail/i.test(label) ? 'none' : 'sentences'}
      maxLength={field.maxLength ?? MAX_FIELD_LENGTH}
      onChangeText={(text) => {
        if (field.isPassword) setTypedText(text);
        store.typeText(field, text);
      }}
      onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && store.finishEditing()}
      {...(!field.isMultiline && {
        enterKeyHint: field === store.fields.at(-1) ? 'done' : 'next',
        blurOnSubmit: false,
        onSubmitEditing: () => store.moveFocus(1),
      })}
      isCompact={isCompact}
      style={style}
    />
  );
}

function OptionList({
  store,
  field,
  label,
  value,
  query,
  isCompact,
}: FieldProps & { readonly query: string }): ReactNode {
  const styles = useStyles();
  const optionWidthDp = HORIZONTAL_OPTION_WIDTH_DP * useFontScale('body');
  const labels = useOptionLabels(store.textSource, field, label);
  const selectedValues = splitOptionValues(value);
  const foldedQuery = foldText(query);
  return (
    <FlatList
      data={field.options
        .map((option, index) => ({ ...option, label: labels[index] }))
        .filter((option) => option.label.trim() && foldText(option.label).includes(foldedQuery))}
      extraData={value}
      horizontal={isCompact}
      keyboardShouldPersistTaps="always"
      style={[
        styles.options,
        (hasFilter(field) || field.acceptsText) && styles.optionsAboveKeyboard,
      ]}
      ListEmptyComponent={
        <Text color="textMuted" style={styles.emptyList}>
          No options to choose from
        </Text>
      }
      renderItem={({ item }) => (
        <View style={isCompact && { width: optionWidthDp }}>
          <Checkbox
            role={field.isMultiSelect || field.type === 'checkBox' ? 'checkbox' : 'radio'}
            label={item.label}
            isChecked={selectedValues.includes(item.value)}
            onChange={() => store.toggleOption(field, item.value)}
          />
        </View>
      )}
    />
  );
}

function formatStatus({ store: { fields }, field, value }: FieldProps): string {
  const maxLength = field.maxLength ?? (value.length >= MAX_FIELD_LENGTH && MAX_FIELD_LENGTH);
  const parts = [
    `Field ${fields.indexOf(field) + 1} of ${fields.length}`,
    field.isRequired && 'Required',
    field.scripts.Calculate && 'Calculated',
    maxLength && `${value.length}/${maxLength}`,
    field.isPassword && 'Shared copies hold only the dots',
  ];
  return parts.filter(Boolean).join(' · ');
}

/** Rendered between the canvas and the keyboard. The page shows the value as it is entered. */
export const FieldPanel = observer(function FieldPanel({
  store,
  field,
  widget,
}: FieldWidget & { readonly store: FormStore }): ReactNode {
  const styles = useStyles();
  const { viewport } = store.editor;
  const { viewSize } = viewport.layout;
  useEffect(() => viewport.revealRect(widget.pageIndex, widget.rect), [viewport, widget, viewSize]);
  const isCompact = useWindowDimensions().height < MIN_STACKED_LAYOUT_HEIGHT_DP;
  const [filter, setFilter] = useState({ field, query: '' });
  const query = filter.field === field ? filter.query : '';
  const props = {
    store,
    field,
    label: field.label || 'Answer',
    value: store.values.getValue(field),
    isCompact,
  };
  const inputStyle = isCompact ? styles.compactInput : styles.row;
  const input = field.acceptsText ? (
    <FieldInput {...props} style={inputStyle} />
  ) : (
    hasFilter(field) && (
      <TextField
        label="Find an option"
        placeholder="Find an option"
        isLabelHidden
        icon="search"
        value={query}
        onChangeText={(text) => setFilter({ field, query: text })}
        style={inputStyle}
      />
    )
  );
  return (
    <View style={styles.panel}>
      <View style={styles.content}>
        <View
          role="toolbar"
          aria-label="Form fields"
          style={[styles.header, isCompact && styles.compactHeader]}
        >
          <View style={styles.titles}>
            <Text variant="label" numberOfLines={isCompact ? 1 : 2}>
              {props.label}
            </Text>
            <Text
              variant="caption"
              color="textMuted"
              testID="form-field-status"
              numberOfLines={isCompact ? 1 : undefined}
            >
              {formatStatus(props)}
            </Text>
          </View>
          {isCompact && input}
          <IconButton
            icon="chevronUp"
            label="Previous field"
            isDisabled={field === store.fields[0]}
            onPress={() => store.moveFocus(-1)}
          />
          <IconButton
            icon="chevronDown"
            label="Next field"
            isDisabled={field === store.fields.at(-1)}
            onPress={() => store.moveFocus(1)}
          />
          <Button label="Done" onPress={() => store.finishEditing()} />
        </View>
        {!isCompact && input}
        {store.problemMessage && (
          <Text
            variant="caption"
            color="danger"
            role="alert"
            numberOfLines={isCompact ? 2 : MAX_INPUT_LINE_COUNT}
            style={styles.row}
          >
            {store.problemMessage}
          </Text>
        )}
        {field.acceptsText && (
          <MissingCharactersNotice
            text={props.value}
            destination="on the page"
            style={styles.row}
          />
        )}
        {field.type !== 'text' && <OptionList key={field.name} {...props} query={query} />}
      </View>
      <KeyboardSpacer />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  panel: { backgroundColor: colors.background },
  content: { width: '100%', maxWidth: 720, alignSelf: 'center' },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  titles: { flex: 1, paddingHorizontal: spacing.xs },
  compactHeader: { paddingVertical: spacing.xs },
  compactInput: { flex: 2 },
  row: { marginHorizontal: spacing.sm, marginBottom: spacing.sm },
  options: {
    maxHeight: 196,
    flexGrow: 0,
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  optionsAboveKeyboard: { maxHeight: 128 },
  emptyList: { padding: spacing.md },
}));
