import FFT from 'fft.js';

export interface Spectrum {
  /** The power of each bin, from 0 Hz to the Nyquist frequency, on an arbitrary scale. */
  powers: Float64Array;
  binWidthHz: number;
}

/** Returns a function that computes the Hann-windowed spectrum of the first `windowSeconds`. */
export function createSpectrumAnalyzer(
  windowSeconds: number,
  sampleRate: number,
): (samples: Float32Array) => Spectrum {
  const windowLength = Math.round(windowSeconds * sampleRate);
  const fftSize = 2 ** Math.ceil(Math.log2(windowLength));
  const fft = new FFT(fftSize);
  const paddedWindow = new Float64Array(fftSize).map((_, index) =>
    index < windowLength ? Math.sin((Math.PI * index) / windowLength) ** 2 : 0,
  );
  const complexBins = new Float64Array(2 * fftSize);

  return (samples) => {
    const windowed = paddedWindow.map((weight, index) => weight * (samples[index] ?? 0));
    fft.realTransform(complexBins, windowed);
    const powers = new Float64Array(fftSize / 2).map((_, bin) => {
      const real = complexBins[2 * bin] ?? 0;
      const imaginary = complexBins[2 * bin + 1] ?? 0;
      return real * real + imaginary * imaginary;
    });
    return { powers, binWidthHz: sampleRate / fftSize };
  };
}
