import { observer } from 'mobx-react-lite';
import { use, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PdfEngineMount } from './PdfEngineMount';
import { UiProvider } from '../../ui';
import { SaveStatusMarker } from './SaveStatusMarker';
import { IncomingFilesListener } from '../../features/import/IncomingFilesListener';
import { UpdateSheets } from '../../features/import/newVersion/UpdateSheets';
import { openDocument } from '../../features/routing/documentRoutes';
import { openScan } from '../../features/routing/scanRoute';
import { RecoveryScreen } from './RecoveryScreen';
import { AppStack } from './AppStack';
import { AudioDockMount } from './AudioDockMount';
import { ServicesContext } from '../../services/AppServices';
import { StartupContext } from './Startup';
import { SystemAppearance } from './SystemAppearance';
import type { WorkspaceMountProps } from './WorkspaceMount';

export const RootLayout = observer(function RootLayout({
  Workspace,
}: WorkspaceMountProps): ReactNode {
  const startup = use(StartupContext);
  if (!startup) throw new Error('RootLayout was rendered outside StartupContext');
  const { state, platformServices, pdfEngine } = startup;
  return (
    <GestureHandlerRootView>
      <PdfEngineMount client={pdfEngine} Host={platformServices.EngineHost} />
      <ServicesContext value={state.status === 'ready' ? state.services : null}>
        {/* expo-router's provider always reports zero insets in a browser. */}
        <SafeAreaProvider>
          <UiProvider>
            {state.status !== 'opening' && <SystemAppearance />}
            {state.status === 'ready' && (
              <>
                <AppStack Workspace={Workspace} />
                <AudioDockMount />
                <IncomingFilesListener onOpenDocument={openDocument} onScanImages={openScan} />
                <UpdateSheets onOpenDocument={openDocument} />
                <SaveStatusMarker />
              </>
            )}
            {state.status === 'failed' && (
              <RecoveryScreen
                error={state.error}
                services={platformServices}
                pdfEngine={pdfEngine}
                onRetry={() => void startup.openLibrary()}
              />
            )}
          </UiProvider>
        </SafeAreaProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
});
