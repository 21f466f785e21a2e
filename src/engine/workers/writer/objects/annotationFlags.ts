/** The bits of an annotation's /F entry. */
export const ANNOTATION_FLAGS = {
  hidden: 2,
  print: 4,
  noZoom: 8,
  noRotate: 16,
  noView: 32,
  readOnly: 64,
  locked: 128,
  lockedContents: 512,
};
