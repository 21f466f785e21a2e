import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { FlatList, View, type TextInput } from 'react-native';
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
} from '../../ui';
import { KeyboardSpacer } from '../textBox/KeyboardSpacer';
import type { FieldWidget, FormStore } from './FormStore';

const MAX_UNFILTERED_OPTION_COUNT = 12;
const MAX_INPUT_LINE_COUNT = 4;

interface FieldProps {
  readonly store: FormStore;
  readonly field: FormField;
  readonly label: string;
  readonly value: string;
}

/** Stays mounted from one text field to the next, so that the keyboard stays open. */
function FieldInput({ store, field, label, value }: FieldProps): ReactNode {
  const styles = useStyles();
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
      multiline={field.isMultiline}
      numberOfLines={field.isMultiline ? MAX_INPUT_LINE_COUNT : 1}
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
      style={styles.input}
    />
  );
}

function OptionList({ store, field, label, value }: FieldProps): ReactNode {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const selectedValues = splitOptionValues(value);
  const foldedQuery = foldText(query);
  const hasFilter = !field.acceptsText && field.options.length > MAX_UNFILTERED_OPTION_COUNT;
  const isSingleCheckBox = field.type === 'checkBox' && field.options.length === 1;
  return (
    <>
      {hasFilter && (
        <TextField
          label="Find an option"
          placeholder="Find an option"
          isLabelHidden
          icon="search"
          value={query}
          onChangeText={setQuery}
          style={styles.input}
        />
      )}
      <FlatList
        data={field.options.filter(
          (option) => option.label.trim() && foldText(option.label).includes(foldedQuery),
        )}
        extraData={value}
        keyboardShouldPersistTaps="always"
        style={[styles.options, (hasFilter || field.acceptsText) && styles.optionsAboveKeyboard]}
        ListEmptyComponent={
          <Text color="textMuted" style={styles.emptyList}>
            No options to choose from
          </Text>
        }
        renderItem={({ item }) => (
          <Checkbox
            role={field.isMultiSelect || field.type === 'checkBox' ? 'checkbox' : 'radio'}
            label={isSingleCheckBox ? label : item.label}
            isChecked={selectedValues.includes(item.value)}
            onChange={() => store.toggleOption(field, item.value)}
          />
        )}
      />
    </>
  );
}

function formatStatus({ store: { fields }, field, value }: FieldProps): string {
  const maxLength = field.maxLength ?? (value.length >= MAX_FIELD_LENGTH && MAX_FIELD_LENGTH);
  const parts = [
    `Field ${fields.indexOf(field) + 1} of ${fields.length}`,
    field.isRequired && 'Required',
    maxLength && `${value.length}/${maxLength}`,
    field.isPassword && 'Shared copies hold only the dots',
  ];
  return parts.filter(Boolean).join(' · ');
}

/** Sits between the canvas and the keyboard. The page shows the value as it is entered. */
export const FieldPanel = observer(function FieldPanel({
  store,
  field,
  widget,
}: FieldWidget & { readonly store: FormStore }): ReactNode {
  const styles = useStyles();
  const { viewport } = store.editor;
  const { viewSize } = viewport.layout;
  useEffect(() => viewport.revealRect(widget.pageIndex, widget.rect), [viewport, widget, viewSize]);
  const props = {
    store,
    field,
    label: field.label || 'Answer',
    value: store.values.getValue(field),
  };
  return (
    <View style={styles.panel}>
      <View style={styles.content}>
        <View role="toolbar" aria-label="Form fields" style={styles.header}>
          <View style={styles.titles}>
            <Text variant="label" numberOfLines={2}>
              {props.label}
            </Text>
            <Text variant="caption" color="textMuted" testID="form-field-status">
              {formatStatus(props)}
            </Text>
          </View>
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
        {field.acceptsText && <FieldInput {...props} />}
        {field.type !== 'text' && <OptionList key={field.name} {...props} />}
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
  input: { marginHorizontal: spacing.sm, marginBottom: spacing.sm },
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
