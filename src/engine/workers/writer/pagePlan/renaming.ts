const UTF16_BYTE_ORDER_MARK = '\xfe\xff';

function appendCounter(name: string, counter: number): string {
  const suffix = `_${counter}`;
  return name + (name.startsWith(UTF16_BYTE_ORDER_MARK) ? suffix.replace(/./g, '\0$&') : suffix);
}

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
    let counter = 2;
    while (usedNames.has(appendCounter(name, counter))) counter++;
    const newName = appendCounter(name, counter);
    usedNames.add(newName);
    newNames.set(name, newName);
  }
  return newNames;
}
