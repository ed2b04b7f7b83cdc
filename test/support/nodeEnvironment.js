const { TestEnvironment } = require('jest-environment-node');

const HOST_CONSTRUCTORS = [ArrayBuffer, BigInt64Array, Float32Array, Int32Array, Uint8Array];

/** Exposes the host's typed arrays, because onnxruntime-node checks tensors with `instanceof`. */
module.exports = class NodeEnvironment extends TestEnvironment {
  constructor(...parameters) {
    super(...parameters);
    for (const constructor of HOST_CONSTRUCTORS) this.global[constructor.name] = constructor;
  }
};
