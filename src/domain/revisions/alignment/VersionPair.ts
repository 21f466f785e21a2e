export type VersionName = 'old' | 'new';

export type VersionPair<Value> = Readonly<Record<VersionName, Value>>;

export function mapVersions<Value, Result>(
  pair: VersionPair<Value>,
  mapValue: (value: Value, version: VersionName) => Result,
): VersionPair<Result> {
  return { old: mapValue(pair.old, 'old'), new: mapValue(pair.new, 'new') };
}
