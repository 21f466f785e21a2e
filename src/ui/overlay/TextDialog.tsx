import { useState, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { Button } from '../components/Button';
import { describeError } from '../errorMessages/describeError';
import { TextField } from '../components/TextField';
import { Dialog } from './Dialog';

export interface TextDialogOptions {
  readonly title: string;
  readonly message?: string;
  readonly label: string;
  readonly initialValue?: string;
  readonly placeholder?: string;
  readonly confirmLabel?: string;
  readonly isSecure?: boolean;
  readonly isMultiline?: boolean;
  readonly inputMode?: TextInputProps['inputMode'];
  /** A returned message, or a thrown error, appears beside the field and keeps the dialog open. */
  readonly onSubmit?: (value: string) => Promise<string | null | void> | string | null | void;
}

interface TextDialogProps extends TextDialogOptions {
  readonly onResolve: (value: string | null) => void;
}

export function TextDialog({
  title,
  message,
  initialValue = '',
  confirmLabel = 'Save',
  isSecure,
  isMultiline,
  onSubmit,
  onResolve,
  ...fieldProps
}: TextDialogProps): ReactNode {
  const [value, setValue] = useState(initialValue);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitValue(): Promise<void> {
    if (isSubmitting) return;
    try {
      const result = onSubmit?.(value);
      if (result instanceof Promise) setIsSubmitting(true);
      const rejectionMessage = await result;
      if (rejectionMessage) setErrorMessage(rejectionMessage);
      else onResolve(value);
    } catch (error) {
      setErrorMessage(describeError(error));
    } finally {
      setIsSubmitting(false);
    }
  }

  return (
    <Dialog
      title={title}
      message={message}
      onClose={() => onResolve(null)}
      hasInput
      buttons={
        <>
          <Button variant="plain" label="Cancel" onPress={() => onResolve(null)} />
          <Button
            testID="dialog-confirm"
            label={confirmLabel}
            isBusy={isSubmitting}
            onPress={() => void submitValue()}
          />
        </>
      }
    >
      <TextField
        {...fieldProps}
        testID="dialog-input"
        value={value}
        errorMessage={errorMessage}
        autoFocus
        selectTextOnFocus={!isMultiline}
        secureTextEntry={isSecure}
        autoCapitalize={isSecure ? 'none' : 'sentences'}
        autoCorrect={!!isMultiline}
        multiline={isMultiline}
        submitBehavior={isMultiline ? 'newline' : 'submit'}
        onChangeText={(text) => {
          setValue(text);
          setErrorMessage(null);
        }}
        onSubmitEditing={isMultiline ? undefined : () => void submitValue()}
      />
    </Dialog>
  );
}
