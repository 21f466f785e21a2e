import { observer } from 'mobx-react-lite';
import { use, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PdfEngineMount } from '../../pdf/PdfEngineMount';
import { UiProvider } from '../../ui';
import { AppStack } from './AppStack';
import { RootErrorScreen } from './errorScreens';
import { ServicesContext } from './ServicesContext';
import { StartupContext } from './Startup';
import { SystemAppearance } from './SystemAppearance';

export const RootLayout = observer(function RootLayout(): ReactNode {
  const startup = use(StartupContext);
  if (!startup) throw new Error('RootLayout was rendered outside StartupContext');
  const { state, platformServices, pdfEngine } = startup;
  if (state.status === 'failed')
    return <RootErrorScreen error={state.error as Error} retry={() => startup.openLibrary()} />;
  return (
    <GestureHandlerRootView>
      <PdfEngineMount client={pdfEngine} Host={platformServices.EngineHost} />
      <ServicesContext value={state.status === 'ready' ? state.services : null}>
        <UiProvider>
          {state.status !== 'opening' && <SystemAppearance />}
          {state.status === 'ready' && <AppStack />}
        </UiProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
});
