/** Inserts `lines` before the first line that contains `anchor`, once, with that line's indent. */
module.exports = function insertBeforeLine(source, anchor, lines) {
  if (source.includes(lines[0])) return source;
  const sourceLines = source.split('\n');
  const index = sourceLines.findIndex((line) => line.includes(anchor));
  if (index < 0) throw new Error(`the native template has no line with anchor "${anchor}"`);
  const [indent] = /^\s*/.exec(sourceLines[index]);
  return sourceLines.toSpliced(index, 0, ...lines.map((line) => indent + line)).join('\n');
};
