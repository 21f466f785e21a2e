import { Parser } from 'htmlparser2';

const LINE_ENDING_TAGS = new Set(['br', 'div', 'li', 'p']);

/** Returns the plain text of a rich text string, which is XHTML. */
export function convertRichText(xhtml: string): string {
  const lines = [''];
  const parser = new Parser(
    {
      ontext: (text) => (lines[lines.length - 1] += text.replace(/[ \t\n]+/g, ' ')),
      onclosetag: (name) => LINE_ENDING_TAGS.has(name) && lines.push(''),
    },
    { recognizeCDATA: true, recognizeSelfClosing: true },
  );
  parser.end(xhtml);
  return lines.map((line) => line.trim()).join('\n');
}
