/** Faults of the merge that the simulation has to catch. Each function returns one that removes its fault. */
import { Register } from '../../../src/sync/replica/Register';
import { Replica } from '../../../src/sync/replica/Replica';

function replaceMethod<Target extends object, Name extends keyof Target>(
  target: Target,
  name: Name,
  method: Target[Name],
) {
  const original = target[name];
  target[name] = method;
  return () => void (target[name] = original);
}

export const INJECTED_FAULTS: Record<string, () => () => void> = {
  'only the newest of concurrent versions counts'() {
    const { listVersions } = Register.prototype;
    return replaceMethod(Register.prototype, 'listVersions', function (this: Register) {
      return listVersions.call(this).slice(0, 1);
    });
  },
  'a deletion beats an edit that it has not seen': () =>
    replaceMethod(Replica.prototype, 'hasLiveMarker', async () => false),
  'the segment that is read last wins'() {
    const { mergeEntries } = Register.prototype;
    return replaceMethod(
      Register.prototype,
      'mergeEntries',
      function (this: Register, incoming, isOnDrive) {
        this.entries = Object.fromEntries(
          Object.entries(this.entries).filter(([actor]) => !(actor in incoming)),
        );
        return mergeEntries.call(this, incoming, isOnDrive);
      },
    );
  },
};
