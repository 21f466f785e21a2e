import { expect, it } from 'vitest';
import { createStreamDecryptor, type SecurityHandler } from './encryption';
import { CosReference, createDict } from './model';

const HANDLER = { shouldEncryptStream: () => true } as unknown as SecurityHandler;

it.each([
  ['a name', '/Crypt'],
  ['a reference', new CosReference(() => '/Crypt')],
  ['a reference in an array', [new CosReference(() => '/Crypt')]],
])('does not decrypt a stream whose identity Crypt filter is %s', (_, filter) => {
  const stream = createDict({ Filter: filter });
  expect(createStreamDecryptor(HANDLER, stream, 1, 0)).toBeNull();
  expect(stream.get('Filter')).toBeNull();
});
