import { Stack } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { use, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { UiProvider } from '../../ui';
import { ServicesContext } from './ServicesContext';
import { StartupContext } from './Startup';

export const RootLayout = observer(function RootLayout(): ReactNode {
  const startup = use(StartupContext);
  if (!startup) throw new Error('RootLayout was rendered outside StartupContext');
  const { state } = startup;
  if (state.status !== 'ready') return null;
  return (
    <GestureHandlerRootView>
      <ServicesContext value={state.services}>
        <UiProvider>
          <Stack screenOptions={{ headerShown: false }} />
        </UiProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
});
