/* eslint-disable @typescript-eslint/no-require-imports -- import() would split the bundle. */
/** Sync's modules are evaluated at their first use, so they cost nothing while sync is off. */
import type * as EditableCopyModule from '../../sync/copies/editableCopy';
import type * as ControllerModule from '../../sync/drive/SyncController';
import type { ConnectorServices } from '../../sync/drive/SyncConnector';
import { announceNotices } from './announceNotices';

const controllersByStorage = new WeakMap<object, ControllerModule.SyncController>();

/** The first call creates the controller, which starts syncing if sync is on. */
export function getSyncController(services: ConnectorServices): ControllerModule.SyncController {
  const { SyncController } = require('../../sync/drive/SyncController') as typeof ControllerModule;
  let controller = controllersByStorage.get(services.storage);
  if (!controller) {
    controller = new SyncController(services);
    controllersByStorage.set(services.storage, controller);
    announceNotices(controller, services.documents);
  }
  return controller;
}

export function loadEditableCopyModule(): typeof EditableCopyModule {
  return require('../../sync/copies/editableCopy') as typeof EditableCopyModule;
}
