import type { SqlValue } from '../../platform/SqlDriver';

export class Query {
  constructor(
    readonly text: string,
    readonly parameters: readonly SqlValue[] = [],
  ) {}
}

type QueryArgument = SqlValue | boolean | object;

function convertArgument(argument: QueryArgument): SqlValue {
  if (typeof argument === 'boolean') return Number(argument);
  return typeof argument === 'object' && argument !== null ? JSON.stringify(argument) : argument;
}

/** Binds each interpolated value as a parameter, arrays and objects as JSON. A `Query` is inlined. */
export function sql(strings: TemplateStringsArray, ...queryArguments: QueryArgument[]): Query {
  let text = strings[0];
  const parameters: SqlValue[] = [];
  queryArguments.forEach((argument, index) => {
    if (argument instanceof Query) parameters.push(...argument.parameters);
    else parameters.push(convertArgument(argument));
    text += (argument instanceof Query ? argument.text : '?') + strings[index + 1];
  });
  return new Query(text, parameters);
}
