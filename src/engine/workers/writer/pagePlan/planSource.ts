import type { CosDict } from '../objects/model';
import type { SourceFile } from '../objects/sourceFile';

/** A source file and what a plan keeps of it. */
export interface PlanSource extends SourceFile {
  readonly keptPages: ReadonlySet<CosDict>;
  readonly removedPages: readonly CosDict[];
  /** An incremental update extends this file, whose pages and destinations stay as they are. */
  readonly isExtended?: boolean;
}

export function listAnnotations(pages: Iterable<CosDict>): CosDict[] {
  return [...new Set([...pages].flatMap((page) => page.getDicts('Annots')))];
}
