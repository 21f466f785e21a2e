import type { ReactNode } from 'react';
import type { SessionState } from '../../documents/DocumentSession';
import type { Document } from '../../domain/entities';
import { Button, describeError, EmptyState, LoadingState, TopBar } from '../../ui';

const KIND_NAMES: Record<Document['kind'], string> = { pdf: 'PDF', notebook: 'notebook' };

export interface OpeningStateProps {
  readonly kind: Document['kind'];
  readonly state: SessionState;
  readonly title?: string;
  readonly onBack?: () => void;
  readonly onRetry?: () => void;
}

/** Fills the pane of a document that is loading or has failed to load. */
export function OpeningState({
  kind,
  state,
  title,
  onBack,
  onRetry,
}: OpeningStateProps): ReactNode {
  return (
    <>
      <TopBar title={title} onBack={onBack} />
      {state.status === 'failed' ? (
        <EmptyState
          icon="alert"
          title={`Couldn’t open the ${KIND_NAMES[kind]}`}
          message={describeError(state.error)}
        >
          {onRetry && <Button label="Try again" onPress={onRetry} />}
        </EmptyState>
      ) : (
        <LoadingState label={`Opening ${KIND_NAMES[kind]}`} />
      )}
    </>
  );
}
