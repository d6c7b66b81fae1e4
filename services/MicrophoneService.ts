export type SampleListener = (samples: Float32Array, sampleRate: number) => void;

export interface MicrophoneService {
  /** Resolves to whether the permission is granted. */
  requestPermission(): Promise<boolean>;
  /**
   * Delivers mono buffers of about 100 ms until the returned function is called. When the system
   * takes the microphone away, the buffers stop without notice.
   */
  startCapture(listener: SampleListener): Promise<() => void>;
}
