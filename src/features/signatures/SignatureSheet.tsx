import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Signature, SignatureDrawing } from '../../domain/entities';
import { createId } from '../../domain/id';
import {
  Button,
  IconButton,
  radii,
  shadows,
  Sheet,
  showConfirmDialog,
  showError,
  spacing,
  Text,
  Touchable,
} from '../../ui';
import { InkPreview } from '../../canvas/thumbnails/InkPreview';
import { useServices } from '../../services/AppServices';
import { SignatureDraft } from './SignatureDraft';
import { SignaturePad } from './SignaturePad';

interface SheetCallbacks {
  readonly onSelect: (drawing: SignatureDrawing) => void;
  readonly onClose: () => void;
}

const NewSignatureSheet = observer(function NewSignatureSheet({
  onSelect,
  onClose,
}: SheetCallbacks): ReactNode {
  const { storage } = useServices();
  const [draft] = useState(() => new SignatureDraft());
  const [isSaving, setIsSaving] = useState(false);
  const isEmpty = draft.strokes.length === 0;

  async function saveSignature(): Promise<void> {
    const drawing = draft.buildDrawing();
    setIsSaving(true);
    try {
      await storage.signatures.saveSignature({ ...drawing, id: createId(), createdAt: Date.now() });
      onSelect(drawing);
    } catch (error) {
      showError(error, 'Couldn’t save the signature');
      setIsSaving(false);
    }
  }

  const buttons = (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label="Clear"
        isDisabled={isEmpty}
        onPress={() => draft.clearStrokes()}
        style={styles.fill}
      />
      <Button
        testID="dialog-confirm"
        label="Save"
        isDisabled={isEmpty}
        isBusy={isSaving}
        onPress={() => void saveSignature()}
        style={styles.fill}
      />
    </View>
  );
  return (
    <Sheet
      isVisible
      title="Sign above the line"
      onClose={onClose}
      tabletWidth={560}
      footer={buttons}
    >
      <SignaturePad draft={draft} />
    </Sheet>
  );
});

/** Lists the saved signatures, or shows the pad when there is none. */
export function SignatureSheet({
  initialSignatures,
  onSelect,
  onClose,
}: SheetCallbacks & { readonly initialSignatures: readonly Signature[] }): ReactNode {
  const { storage } = useServices();
  const [signatures, setSignatures] = useState(initialSignatures);
  const [isDrawing, setIsDrawing] = useState(false);

  async function deleteSignature(signatureId: string): Promise<void> {
    const isConfirmed = await showConfirmDialog({
      title: 'Delete this signature?',
      message: 'Documents that you have signed with it keep it.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await storage.signatures.deleteSignature(signatureId);
    setSignatures((current) => current.filter(({ id }) => id !== signatureId));
  }

  if (isDrawing || signatures.length === 0)
    return <NewSignatureSheet onSelect={onSelect} onClose={onClose} />;
  return (
    <Sheet
      isVisible
      title="Signatures"
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon="add"
          label="New signature"
          onPress={() => setIsDrawing(true)}
        />
      }
    >
      <Text color="textMuted">Choose the one to sign with.</Text>
      {signatures.map(({ id, strokes, size }, index) => (
        <View key={id} style={styles.row}>
          <Touchable
            aria-label={`Place signature ${index + 1}`}
            onPress={() => onSelect({ strokes, size })}
            style={styles.preview}
          >
            <InkPreview strokes={strokes} height={72} />
          </Touchable>
          <IconButton
            icon="trash"
            color="textMuted"
            label={`Delete signature ${index + 1}`}
            onPress={() =>
              void deleteSignature(id).catch((error: unknown) =>
                showError(error, 'Couldn’t delete the signature'),
              )
            }
          />
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  preview: { flex: 1, borderRadius: 2 * radii.page, boxShadow: shadows.page },
});
