import type { SqlValue } from '../../platform/SqlDriver';

export class Query {
  constructor(
    readonly text: string,
    readonly parameters: readonly SqlValue[] = [],
  ) {}
}

type QueryArgument = SqlValue | boolean | object;

function convertArgument(argument: QueryArgument): Query {
  if (argument instanceof Query) return argument;
  if (typeof argument === 'boolean') return new Query('?', [Number(argument)]);
  const isJson = typeof argument === 'object' && argument !== null;
  return new Query('?', [isJson ? JSON.stringify(argument) : argument]);
}

/** Binds each interpolated value as a parameter, arrays and objects as JSON. A `Query` is inlined. */
export function sql(strings: TemplateStringsArray, ...queryArguments: QueryArgument[]): Query {
  const parts = queryArguments.map(convertArgument);
  return new Query(
    parts.reduce((text, part, index) => text + part.text + strings[index + 1], strings[0]),
    parts.flatMap((part) => part.parameters),
  );
}
