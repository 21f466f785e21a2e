import type { SkData } from '@shopify/react-native-skia';

/** Decodes with a native call. The caller disposes the result. */
export type Base64Decoder = (base64: string) => SkData;
