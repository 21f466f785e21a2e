import { expect, it } from 'vitest';
import manifest from '../../../package.json';
import licences from './licences.json';

it('lists every production dependency; `npm run licences` regenerates the list', () => {
  const listedNames = licences.packages.map(({ name }) => name);
  const missingNames = Object.keys(manifest.dependencies).filter(
    (name) => !listedNames.includes(name),
  );
  expect(missingNames).toEqual([]);
});
