import { concatenateBytes } from '../../../../domain/concatenateBytes';
import { toBytes } from './byteStrings';
import { ENTRY_TYPE } from './crossReference';
import type { SecurityHandler } from './encryption';
import { createDict, type CosObject } from './model';
import type { SectionWriter } from './SectionWriter';
import { Serialiser } from './Serialiser';
import { createFlateStream } from './streamFilters';

/** Larger streams compress better, but a reader inflates a whole stream to read one object. */
const OBJECT_STREAM_SIZE_BYTES = 64 * 1024;

/** Packs objects into the object streams of `section`. */
export class ObjectStreamWriter {
  private readonly serialiser: Serialiser;
  private batch: { objectNumber: number; offset: number }[] = [];

  constructor(
    private readonly section: SectionWriter,
    private readonly securityHandler: SecurityHandler | null,
  ) {
    this.serialiser = new Serialiser(section.formatReference);
  }

  get isFull(): boolean {
    return this.serialiser.length >= OBJECT_STREAM_SIZE_BYTES;
  }

  /** `object` must have generation 0, and must not be a stream. */
  addObject(objectNumber: number, object: CosObject): void {
    this.batch.push({ objectNumber, offset: this.serialiser.length });
    this.serialiser.writeValue(object);
    this.serialiser.writeText('\n');
  }

  async flushObjects(): Promise<void> {
    const { section, batch } = this;
    if (batch.length === 0) return;
    const streamNumber = section.allocateObjectNumber();
    const header = batch.map(({ objectNumber, offset }) => `${objectNumber} ${offset} `).join('');
    batch.forEach(({ objectNumber }, index) => {
      section.entries[objectNumber] = [ENTRY_TYPE.compressed, streamNumber, index];
    });
    const stream = await createFlateStream(
      createDict({ Type: '/ObjStm', N: String(batch.length), First: String(header.length) }),
      concatenateBytes([toBytes(header), this.serialiser.takeBytes()]),
    );
    section.writeObject(streamNumber, stream, this.securityHandler);
    this.batch = [];
  }
}
