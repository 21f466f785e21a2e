import { it } from 'vitest';
import { simulateHistory } from '../../support/sync/simulation';

// test/support/sync/simulateSync.ts runs many more, and shows that they detect injected faults.
it.each(['1', '4', '17', '60', '64'])('converges and loses no work in history %s', simulateHistory);
