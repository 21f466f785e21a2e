/**
 * Returns a new name for each of `names` that is already in `usedNames`, and adds the final names
 * to `usedNames`. A new name collides with neither set.
 */
export function reserveNames(names: Iterable<string>, usedNames: Set<string>): Map<string, string> {
  const ownNames = new Set(names);
  const collidingNames = [...ownNames].filter((name) => usedNames.has(name));
  for (const name of ownNames) usedNames.add(name);
  const newNames = new Map<string, string>();
  for (const name of collidingNames) {
    let suffix = 2;
    while (usedNames.has(`${name}_${suffix}`)) suffix++;
    const newName = `${name}_${suffix}`;
    usedNames.add(newName);
    newNames.set(name, newName);
  }
  return newNames;
}
