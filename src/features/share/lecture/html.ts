/** An undefined value omits its attribute. */
export type Attributes = Readonly<Record<string, string | number | undefined>>;

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function formatNumber(value: number): string {
  return String(Math.round(100 * value) / 100);
}

/** Escapes every value. */
export function formatStartTag(tagName: string, attributes: Attributes): string {
  const formattedAttributes = Object.entries(attributes).map(([name, value]) =>
    value === undefined
      ? ''
      : ` ${name}="${typeof value === 'number' ? formatNumber(value) : escapeHtml(value)}"`,
  );
  return `<${tagName}${formattedAttributes.join('')}>`;
}

/** `markup` is not escaped. */
export function formatElement(tagName: string, attributes: Attributes, markup = ''): string {
  return `${formatStartTag(tagName, attributes)}${markup}</${tagName}>`;
}
