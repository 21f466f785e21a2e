import type { CosDict, CosStream } from '../writer/objects/model';
import { FontMetrics } from './probes/FontMetrics';
import { redactImage, type ImageCodec, type ImagePlacement } from './redactImage';

/** What the pages of one file share: font metrics, and images that they redact in the same way. */
export class ResourceCache {
  private readonly metricsByFont = new Map<CosDict, FontMetrics>();
  private readonly redactedImages = new Map<CosStream, Map<string, CosStream>>();

  constructor(private readonly codec: ImageCodec) {}

  getFontMetrics(font: CosDict): FontMetrics {
    const metrics = this.metricsByFont.get(font) ?? new FontMetrics(font, this.codec.pdfium);
    this.metricsByFont.set(font, metrics);
    return metrics;
  }

  async loadRedactedImage(image: CosStream, placement: ImagePlacement): Promise<CosStream> {
    const copies = this.redactedImages.get(image) ?? new Map<string, CosStream>();
    const key = JSON.stringify(placement);
    const copy = copies.get(key) ?? (await redactImage(image, placement, this.codec));
    this.redactedImages.set(image, copies.set(key, copy));
    return copy;
  }
}
