import { useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { describeError, EmptyState, LoadingState, navigateBack, Screen, TopBar } from '../../ui';
import { TrashedDocumentPane } from '../../features/trash/TrashedDocumentPane';
import { useDocumentSession } from '../../services/useDocumentSession';
import { useServices } from '../../services/AppServices';
import { OrganiserStore } from './state/OrganiserStore';
import { OrganiserView } from './OrganiserView';

function OpeningScreen({ errorMessage }: { readonly errorMessage: string | null }): ReactNode {
  return (
    <Screen>
      <TopBar title="Pages" />
      {errorMessage ? (
        <EmptyState icon="alert" title="Can’t organise these pages" message={errorMessage} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

function OrganiserLoader({ documentId }: { readonly documentId: string }): ReactNode {
  const services = useServices();
  const [store, setStore] = useState<OrganiserStore | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => {
    let isMounted = true;
    let openedStore: OrganiserStore | null = null;
    OrganiserStore.open(services, documentId).then(
      (result) => {
        openedStore = result;
        if (!isMounted) result?.dispose();
        else if (result) setStore(result);
        else navigateBack();
      },
      (error) => setErrorMessage(describeError(error)),
    );
    return () => {
      isMounted = false;
      openedStore?.dispose();
    };
  }, [services, documentId]);

  if (store) {
    return (
      <Screen hasBottomInset={false}>
        <OrganiserView store={store} />
      </Screen>
    );
  }
  return <OpeningScreen errorMessage={errorMessage} />;
}

export const OrganiserScreen = observer(function OrganiserScreen(): ReactNode {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const { session, state } = useDocumentSession(documentId);
  if (!session)
    return (
      <OpeningScreen errorMessage={state.status === 'failed' ? describeError(state.error) : null} />
    );
  if (session.document.deletedAt === null) return <OrganiserLoader documentId={documentId} />;
  return (
    <Screen>
      <TopBar title={session.document.name} />
      <TrashedDocumentPane session={session} />
    </Screen>
  );
});
