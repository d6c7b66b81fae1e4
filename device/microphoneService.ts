import { AudioModule, requestRecordingPermissionsAsync } from 'expo-audio';

import type { MicrophoneService } from '@/services/MicrophoneService';

const PREFERRED_SAMPLE_RATE = 48_000;

export const microphoneService: MicrophoneService = {
  async requestPermission() {
    return (await requestRecordingPermissionsAsync()).granted;
  },

  async startCapture(listener) {
    // The class behind `useAudioStream`, which is a hook and cannot be called from a service.
    const stream = new AudioModule.AudioStream({
      sampleRate: PREFERRED_SAMPLE_RATE,
      channels: 1,
      encoding: 'float32',
    });
    const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) =>
      listener(new Float32Array(data), sampleRate),
    );

    function stopCapture(): void {
      subscription.remove();
      stream.stop();
      stream.release();
    }

    try {
      await stream.start();
    } catch (error) {
      stopCapture();
      throw error;
    }
    return stopCapture;
  },
};
