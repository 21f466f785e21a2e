const initialiseCanvasKit = require('canvaskit-wasm/full');
const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');
const tsx = require('tsx/cjs/api');

/** Native `makeNonTextureImage` takes any image. CanvasKit's fails on a greyscale one without this. */
async function loadCanvasKit() {
  const canvasKit = await initialiseCanvasKit();
  const { getImageInfo } = canvasKit.Image.prototype;
  canvasKit.Image.prototype.getImageInfo = function () {
    return { ...getImageInfo.call(this), colorType: canvasKit.ColorType.RGBA_8888 };
  };
  return canvasKit;
}

/** Loads Skia and the PDF engine outside the sandbox: on a phone, they also run outside Hermes. */
module.exports = class PhoneEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await loadCanvasKit();
    this.global.hostModules = {
      ...tsx.require('../../support/nodeEngine.ts', __filename),
      ...tsx.require('../../fixtures/pdf.ts', __filename),
    };
    // The engine's errors come from this realm, and must pass the app's `instanceof Error`.
    const SandboxError = this.global.Error;
    Object.defineProperty(SandboxError, Symbol.hasInstance, {
      value(candidate) {
        if (this === SandboxError && candidate instanceof Error) return true;
        return Function.prototype[Symbol.hasInstance].call(this, candidate);
      },
    });
    // CanvasKit checks its arguments with `instanceof`.
    this.global.Float32Array = Float32Array;
  }
};
