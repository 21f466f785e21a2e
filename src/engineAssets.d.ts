declare module '*.html' {
  const assetId: number;
  export default assetId;
}

declare module '*.bin' {
  export { default } from '*.html';
}

declare module '*.otf' {
  export { default } from '*.html';
}

declare module '*.ttf' {
  export { default } from '*.html';
}
