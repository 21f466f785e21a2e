import { onnx } from 'onnx-proto';

const { FLOAT, FLOAT16 } = onnx.TensorProto.DataType;
/** Smaller tensors, such as normalisation statistics, save nothing and are sensitive to rounding. */
const MIN_HALVED_SIZE_BYTES = 40_000;

/** Returns `node`, or a 16-bit constant and the cast that restores its type. */
function halveConstant(node: onnx.INodeProto): onnx.INodeProto[] {
  const tensor = node.opType === 'Constant' ? node.attribute?.[0].t : null;
  if (tensor?.dataType !== FLOAT) return [node];
  const weights = tensor.rawData?.length
    ? new Float32Array(new Uint8Array(tensor.rawData).buffer)
    : new Float32Array(tensor.floatData ?? []);
  if (weights.byteLength < MIN_HALVED_SIZE_BYTES) return [node];
  const halves = new Float16Array(weights);
  if (!halves.every(Number.isFinite)) throw new RangeError(`${tensor.name} exceeds 16-bit floats`);
  const { TENSOR, INT } = onnx.AttributeProto.AttributeType;
  const name = `${node.output?.[0]}_float16`;
  const halvedTensor = {
    dims: tensor.dims,
    dataType: FLOAT16,
    rawData: new Uint8Array(halves.buffer),
  };
  return [
    {
      opType: 'Constant',
      output: [name],
      attribute: [{ name: 'value', type: TENSOR, t: halvedTensor }],
    },
    {
      opType: 'Cast',
      input: [name],
      output: node.output,
      attribute: [{ name: 'to', type: INT, i: FLOAT }],
    },
  ];
}

/** Stores an ONNX model's weights as 16-bit floats. The runtime folds the casts when it loads it. */
export function halveWeights(modelBytes: Uint8Array): Uint8Array {
  const model = onnx.ModelProto.decode(modelBytes);
  if (!model.graph?.node) throw new Error(`the model of ${modelBytes.length} bytes has no graph`);
  model.graph.node = model.graph.node.flatMap(halveConstant);
  return onnx.ModelProto.encode(model).finish();
}
