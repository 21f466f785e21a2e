import { expect, it } from 'vitest';
import { digestWithWebCrypto, webCryptography } from '../../../dev/cloud/browserCloudAdapters';
import { createRecoveryKey, deriveLibraryKeys, parseRecoveryKey } from './recoveryKey';

const platform = {
  digestBytes: digestWithWebCrypto,
  cryptography: {
    ...webCryptography,
    createRandomBytes: (length) => Uint8Array.from({ length }, (_, index) => index * 13),
  },
};
const recoveryKey = await createRecoveryKey(platform);

it('keeps the released key format and derivation', async () => {
  const { libraryId, nameSecret } = await deriveLibraryKeys(platform, recoveryKey);
  expect([recoveryKey, libraryId, nameSecret]).toMatchInlineSnapshot(`
    [
      "006H-M9SM-8575-PT3N-GA7S-SADP-RF8D-VTQQ-1MW8",
      "3277bdceb75fc1d6",
      "d8eb48125b827d52b85f61ac4bf0853f6712bb20e915181a24fed7026e504c9c",
    ]
  `);
});

it.each([
  ['lower case', recoveryKey.toLowerCase()],
  ['no separators', recoveryKey.replaceAll('-', '')],
  ['spaces, line breaks and quotes', ` “${recoveryKey.replaceAll('-', ' –\n')}”.\n`],
  ['similar letters', recoveryKey.replaceAll('0', 'o').replaceAll('1', 'l').replaceAll('V', 'U')],
  [
    'full-width characters',
    recoveryKey.replace(/./g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0)),
  ],
])('accepts a key typed with %s', async (_style, typedText) => {
  expect(await parseRecoveryKey(platform, typedText)).toBe(recoveryKey);
});

it('rejects a typo at any position, and a missing character', async () => {
  for (const { index, 0: character } of recoveryKey.matchAll(/\w/g)) {
    const typedText = [...recoveryKey].with(index, character === 'A' ? 'B' : 'A').join('');
    await expect(parseRecoveryKey(platform, typedText)).rejects.toMatchObject({
      code: 'WRONG_CHECKSUM',
    });
  }
  await expect(parseRecoveryKey(platform, recoveryKey.slice(1))).rejects.toMatchObject({
    code: 'WRONG_LENGTH',
    characterCount: 35,
  });
});
