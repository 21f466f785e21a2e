import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Button, EmptyState, Screen, UiProvider } from '../../ui';
import { SystemAppearance } from './SystemAppearance';

const ERROR_TITLE = 'Something went wrong';

function returnToLibrary(): void {
  if (router.canDismiss()) router.dismissAll();
  // Replacing mounts a new library screen, in case that is the one that failed.
  router.replace('/');
}

function LibraryLinkScreen({
  title,
  message,
}: {
  readonly title: string;
  readonly message: string;
}): ReactNode {
  return (
    <Screen>
      <EmptyState title={title} message={message}>
        <Button label="Back to library" variant="primary" onPress={returnToLibrary} />
      </EmptyState>
    </Screen>
  );
}

export function RouteErrorScreen(): ReactNode {
  return (
    <LibraryLinkScreen
      title={ERROR_TITLE}
      message="This screen couldn’t be shown. Your saved documents aren’t affected."
    />
  );
}

export function NotFoundScreen(): ReactNode {
  return (
    <LibraryLinkScreen
      title="Nothing here"
      message="This link doesn’t lead to anything in the app."
    />
  );
}

/** Replaces the root layout, so it mounts its own providers and cannot navigate. */
export function RootErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <UiProvider>
        <SystemAppearance />
        <Screen>
          <EmptyState title={ERROR_TITLE} message="Your saved documents aren’t affected.">
            <Button label="Try again" variant="primary" onPress={() => void retry()} />
          </EmptyState>
        </Screen>
      </UiProvider>
    </GestureHandlerRootView>
  );
}
