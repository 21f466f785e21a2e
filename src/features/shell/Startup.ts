import { observable, runInAction } from 'mobx';
import { createContext } from 'react';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { Services } from './ServicesContext';

type StartupState =
  | { readonly status: 'opening' }
  | { readonly status: 'ready'; readonly services: Services }
  | { readonly status: 'failed'; readonly error: unknown };

/** Owns the services. It outlives the React tree, which Android remounts with its activity. */
export class Startup {
  private readonly stateBox = observable.box<StartupState>({ status: 'opening' }, { deep: false });

  constructor(readonly platformServices: PlatformServices) {}

  get state(): StartupState {
    return this.stateBox.get();
  }

  async openLibrary(): Promise<void> {
    this.setState({ status: 'ready', services: this.platformServices as Services });
  }

  private setState(state: StartupState): void {
    runInAction(() => this.stateBox.set(state));
  }
}

export const StartupContext = createContext<Startup | null>(null);
