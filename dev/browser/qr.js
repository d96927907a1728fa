import { prepareZXingModule } from "barcode-detector";
import { Asset } from "expo-asset";
import decoder from "zxing-wasm/reader/zxing_reader.wasm";

/** In a browser, expo-camera would fetch its QR decoder from a CDN. This serves it with the app. */
export function prepareQrDecoder() {
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoder).uri } });
}
