import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { TrashedDocumentPane } from '../../../features/trash/TrashedDocumentPane';
import { Button, describeError, EmptyState, LoadingState } from '../../../ui';
import type { LoadedTab } from '../state/LoadedTab';

const KIND_NAMES = { pdf: 'PDF', notebook: 'notebook' };

/** Shows the reason why a pane has no pages. */
export const PaneStatus = observer(function PaneStatus({
  tab,
}: {
  readonly tab: LoadedTab;
}): ReactNode {
  const { session, state } = tab;
  const kindName = session ? KIND_NAMES[session.document.kind] : 'document';
  if (session && session.document.deletedAt !== null)
    return <TrashedDocumentPane session={session} />;
  if (state.status === 'failed') {
    return (
      <EmptyState
        icon="alert"
        title={`Couldn’t open the ${kindName}`}
        message={describeError(state.error)}
      >
        <Button label="Try again" onPress={() => tab.loadContent()} />
      </EmptyState>
    );
  }
  if (state.status === 'cancelled') {
    return (
      <EmptyState icon="lock" title="This PDF is locked" message="Enter its password to read it.">
        <Button label="Unlock" onPress={() => tab.loadContent()} />
      </EmptyState>
    );
  }
  return <LoadingState label={`Opening ${kindName}`} />;
});
