import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { describeError, EmptyState, LoadingState, navigateBack, Screen, TopBar } from '../../ui';
import { useServices } from '../shell/ServicesContext';
import { OrganiserStore } from './OrganiserStore';
import { OrganiserView } from './OrganiserView';

export function OrganiserScreen(): ReactNode {
  const services = useServices();
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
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
