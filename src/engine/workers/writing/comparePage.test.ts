import { expect, it } from 'vitest';
import { getPdfium } from '../../../../test/support/nodeEngine';
import { createMemorySource } from '../pdfium/ByteSource';
import { PageLoader } from '../reader/PageLoader';
import { toBytes } from '../writer/objects/byteStrings';
import { comparePage, SAMPLED_DEPTH } from './comparePage';

async function openImagePage(hexData: string) {
  const file = `%PDF-1.7
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/MediaBox[0 0 9 9]/Contents 4 0 R/Resources<</XObject<</I 5 0 R>>>>>> endobj
4 0 obj <</Length 5>> stream\n/I Do\nendstream endobj
5 0 obj <</Subtype/Image/Width 5/Height 1/BitsPerComponent 8/ColorSpace/DeviceGray
/Filter/ASCIIHexDecode/Length ${hexData.length}>> stream\n${hexData}\nendstream endobj
trailer <</Root 1 0 R>>`;
  const loader = new PageLoader(await getPdfium(), createMemorySource(toBytes(file)), null);
  return { loader, pageIndex: 0 };
}

it('compares every decoded byte of an image, and its length', async () => {
  const expected = await openImagePage('0102030405');
  for (const hexData of ['ff02030405', '01020304ff', '010203040500', '01020304']) {
    const actual = await openImagePage(hexData);
    expect(() => comparePage(actual, expected, SAMPLED_DEPTH), hexData).toThrow('differs');
  }
  const reencoded = await openImagePage('01 02 03 04 05');
  expect(() => comparePage(reencoded, expected, SAMPLED_DEPTH)).not.toThrow();
});
