declare module '*.wasm' {
  const assetId: number;
  export default assetId;
}
