import { observable, runInAction } from 'mobx';
import { createContext } from 'react';
import { PdfEngineClient } from '../../engine/PdfEngineClient';
import type { PlatformServices } from '../../platform/PlatformServices';
import { openServices } from './openServices';
import type { AppServices } from '../../services/AppServices';

type StartupState =
  | { readonly status: 'opening' }
  | { readonly status: 'ready'; readonly services: AppServices }
  | { readonly status: 'failed'; readonly error: unknown };

/** Owns the services. It outlives the React tree, which Android remounts with its activity. */
export class Startup {
  /** Exists before the library opens, so that the engine page loads in parallel with it. */
  readonly pdfEngine: PdfEngineClient;
  private readonly stateBox = observable.box<StartupState>({ status: 'opening' }, { deep: false });

  constructor(readonly platformServices: PlatformServices) {
    this.pdfEngine = new PdfEngineClient(platformServices.fileSystem);
    void this.pdfEngine.probeHost();
  }

  get state(): StartupState {
    return this.stateBox.get();
  }

  async openLibrary(): Promise<void> {
    this.setState({ status: 'opening' });
    try {
      const services = await openServices(this.platformServices, this.pdfEngine);
      this.setState({ status: 'ready', services });
    } catch (error) {
      this.setState({ status: 'failed', error });
    }
  }

  private setState(state: StartupState): void {
    runInAction(() => this.stateBox.set(state));
  }
}

export const StartupContext = createContext<Startup | null>(null);
