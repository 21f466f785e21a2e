import { zlibSync } from 'fflate';
import type { Paint } from '../../../../domain/drawing/drawCommands';
import type { Rect } from '../../../../domain/geometry/geometry';
import { ByteBuffer } from '../objects/ByteBuffer';
import { CosStream, createDict, type CosDict, type CosValue } from '../objects/model';
import { toBoxArray } from './operators';

/** Compressing less than this saves almost nothing, and each compression has a fixed cost. */
const MIN_COMPRESSED_SIZE_BYTES = 400;

const BLEND_MODE_NAMES = { normal: 'Normal', multiply: 'Multiply', screen: 'Screen' };

export function createContentStream(data: Uint8Array, dict = createDict()): CosStream {
  if (data.length < MIN_COMPRESSED_SIZE_BYTES) return new CosStream(dict, () => data);
  // On coordinates, level 6 takes more than twice as long to save 11%.
  const encodedData = zlibSync(data, { level: 1 }).slice();
  dict.set('Filter', '/FlateDecode');
  return new CosStream(dict, () => encodedData);
}

export function createFormDict(bounds: Rect, resources: CosValue): CosDict {
  return createDict({
    Type: '/XObject',
    Subtype: '/Form',
    BBox: toBoxArray(bounds),
    Resources: resources,
  });
}

/** Drawing operations and the resources that they name. */
export class ContentStream extends ByteBuffer {
  readonly resources = createDict();
  private readonly resourceNames = new Map<CosDict, string>();

  /** Returns the name, with its slash, by which operations refer to `resource`. */
  addResource(
    category: 'XObject' | 'Font' | 'ExtGState' | 'Properties',
    resource: CosDict,
  ): string {
    let name = this.resourceNames.get(resource);
    if (!name) {
      name = `R${this.resourceNames.size}`;
      this.resourceNames.set(resource, name);
      getOrCreateDict(this.resources, category).set(name, resource.toReference());
    }
    return `/${name}`;
  }

  writeXObject(xObject: CosDict): void {
    this.writeText(`${this.addResource('XObject', xObject)} Do\n`);
  }

  writeGraphicsState(state: CosDict): void {
    this.writeText(`${this.addResource('ExtGState', state)} gs\n`);
  }

  /** Returns the operation that sets the opacity and blend mode of `paint`; "" for the defaults. */
  addBlendState({ opacity, blendMode }: Paint, isStroked = false): string {
    if (opacity === 1 && blendMode === 'normal') return '';
    const mode = BLEND_MODE_NAMES[blendMode];
    const opacityKey = isStroked ? 'CA' : 'ca';
    // An ink worker and the form that holds its output must derive the same name.
    const name = `${opacityKey}${opacity}${mode[0]}`;
    const state = createDict({ [opacityKey]: String(opacity), BM: `/${mode}` });
    getOrCreateDict(this.resources, 'ExtGState').set(name, state);
    return `/${name} gs\n`;
  }

  takeStream(): CosStream {
    return createContentStream(this.takeBytes());
  }

  takeFormXObject(bounds: Rect): CosStream {
    return createContentStream(this.takeBytes(), createFormDict(bounds, this.resources));
  }
}

export function getOrCreateDict(parent: CosDict, key: string): CosDict {
  let dict = parent.getDict(key);
  if (!dict) {
    dict = createDict();
    parent.set(key, dict);
  }
  return dict;
}
