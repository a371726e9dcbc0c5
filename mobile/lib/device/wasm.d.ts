/** Metro serves these as assets. */
declare module '*.wasm' {
  const asset: string;
  export default asset;
}
