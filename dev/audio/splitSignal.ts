/** Returns consecutive views of `samples`. The last one can be shorter than `bufferLength`. */
export function splitSignal(samples: Float32Array, bufferLength: number): Float32Array[] {
  return Array.from({ length: Math.ceil(samples.length / bufferLength) }, (_, index) =>
    samples.subarray(index * bufferLength, (index + 1) * bufferLength),
  );
}
