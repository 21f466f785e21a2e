import type { RpcPort } from '../../rpc/createRpc';
import { serveMethods, type ServiceCaller } from '../serveMethods';
import type { WorkerEnvironment } from '../pdfium/WorkerEnvironment';
import { WritingService } from './WritingService';

export function serveWriting(port: RpcPort, environment: Promise<WorkerEnvironment>): void {
  const service = new WritingService(environment, (...args) => callService(...args));
  const callService: ServiceCaller = serveMethods(port, service);
}
