import type { MicrophoneService, SampleListener } from '@/services/MicrophoneService';

import { splitSignal } from '../audio/splitSignal';
import { synthesizeTaps } from '../audio/synthesizeTaps';

export const MICROPHONE_BEHAVIORS = [
  'taps',
  'twoTaps',
  'silence',
  'denied',
  'interrupted',
  'busy',
] as const;

const SAMPLE_RATE = 48_000;
const BUFFER_DURATION_MS = 100;
const BUFFER_LENGTH = (SAMPLE_RATE * BUFFER_DURATION_MS) / 1000;
const TAPS_PER_FREQUENCY: Partial<Record<Behavior, number>> = { taps: 4, twoTaps: 2 };

type Behavior = (typeof MICROPHONE_BEHAVIORS)[number];

/** Streams synthetic audio in real time. */
export class FakeMicrophoneService implements MicrophoneService {
  /** Played in turn. By default a badminton racket, then a tennis racket, so that both sports finish. */
  frequenciesHz = [1180, 560];
  isCapturing = false;

  constructor(public behavior: Behavior) {}

  async requestPermission(): Promise<boolean> {
    return this.behavior !== 'denied';
  }

  async startCapture(listener: SampleListener): Promise<() => void> {
    if (this.behavior === 'busy') throw new Error('behavior is "busy"');
    const buffers = this.createTapBuffers(TAPS_PER_FREQUENCY[this.behavior] ?? 0);
    const interval = setInterval(() => {
      if (this.behavior !== 'interrupted')
        listener(buffers.shift() ?? new Float32Array(BUFFER_LENGTH), SAMPLE_RATE);
    }, BUFFER_DURATION_MS);

    this.isCapturing = true;
    return () => {
      this.isCapturing = false;
      clearInterval(interval);
    };
  }

  private createTapBuffers(tapCount: number): Float32Array[] {
    return this.frequenciesHz.flatMap((frequencyHz) => {
      const samples = synthesizeTaps({ frequencyHz, sampleRate: SAMPLE_RATE, tapCount });
      return splitSignal(samples, BUFFER_LENGTH);
    });
  }
}
