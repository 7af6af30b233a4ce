/// <reference types="expo/types" />

declare module '*.png' {
  const asset: number;
  export default asset;
}

declare module '*.woff2' {
  const url: string;
  export default url;
}
