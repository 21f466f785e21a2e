/** `keys` must be distinct. */
export function findLongestAscendingSubsequence<Key extends string | number>(
  keys: readonly Key[],
): Set<Key> {
  // `lastKeys[n]` is the smallest key that ends a subsequence of length n + 1.
  const lastKeys: Key[] = [];
  const predecessors = new Map<Key, Key | undefined>();
  for (const key of keys) {
    let lowIndex = 0;
    for (let highIndex = lastKeys.length; lowIndex < highIndex;) {
      const middleIndex = (lowIndex + highIndex) >> 1;
      if (lastKeys[middleIndex] < key) lowIndex = middleIndex + 1;
      else highIndex = middleIndex;
    }
    predecessors.set(key, lastKeys[lowIndex - 1]);
    lastKeys[lowIndex] = key;
  }
  const subsequence = new Set<Key>();
  for (let key = lastKeys.at(-1); key !== undefined; key = predecessors.get(key)) {
    subsequence.add(key);
  }
  return subsequence;
}
