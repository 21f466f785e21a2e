declare module 'canvaskit-wasm/bin/full/canvaskit.wasm' {
  const assetId: number;
  export default assetId;
}
