import type { Placement } from '../../storage/api/library';
import { formatCount } from '../../ui/formatting/format';
import { formatEntryNames } from '../../features/libraryEntries/formatEntry';

const MAX_LISTED_NAME_COUNT = 3;

/** Describes the destination and any new name of each entry. `placements` has the same order. */
export function describePlacements(
  pastVerb: string,
  entries: readonly { name: string }[],
  placements: readonly Placement[],
): string {
  const folderNames = [...new Set(placements.map(({ folderName }) => folderName))];
  const summary = `${pastVerb} ${formatEntryNames(entries)} to ${folderNames.join(', ')}`;
  const renames = placements.flatMap(({ name }, index) =>
    name === entries[index].name ? [] : `“${entries[index].name}” is now “${name}”`,
  );
  if (renames.length === 0) return summary;
  if (entries.length === 1) return `${summary} as “${placements[0].name}”`;
  const otherCount = renames.splice(MAX_LISTED_NAME_COUNT).length;
  if (otherCount > 0) renames.push(`and ${formatCount(otherCount, 'other name')} changed`);
  return `${summary}. There, ${renames.join(', ')}.`;
}
