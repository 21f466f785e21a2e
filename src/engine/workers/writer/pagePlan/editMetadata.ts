import { toBytes, toByteString } from '../objects/byteStrings';
import { CosStream, createDict, type CosDict } from '../objects/model';
import { decodeStream } from '../objects/streamFilters';

/** `editXml` maps the XMP packet as a byte string. A packet that cannot be decoded is dropped. */
export function editMetadata(catalog: CosDict, editXml: (xml: string) => string): void {
  const metadata = catalog.get('Metadata');
  const data = metadata instanceof CosStream && decodeStream(metadata);
  const editedData = data && toBytes(editXml(toByteString(data)));
  const dict = createDict({ Type: '/Metadata', Subtype: '/XML' });
  catalog.set('Metadata', editedData ? new CosStream(dict, () => editedData).toReference() : null);
}
