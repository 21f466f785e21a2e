import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppRoot } from './AppRoot';
import { Startup } from './screens/shell/Startup';
import type { PlatformServices } from './platform/PlatformServices';

/** Starts the app on the given adapters. The phone and browser entry points both call this. */
export function registerApp(platformServices: PlatformServices): void {
  void preventAutoHideAsync();
  const startup = new Startup(platformServices);
  void startup.openLibrary();
  registerRootComponent(() => <AppRoot startup={startup} />);
}
