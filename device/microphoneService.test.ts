import { AudioModule, requestRecordingPermissionsAsync } from 'expo-audio';

import { microphoneService } from './microphoneService';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioStream: jest.fn() },
  requestRecordingPermissionsAsync: jest.fn(),
}));

let stream;

beforeEach(() => {
  stream = {
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    start: jest.fn(),
    stop: jest.fn(),
    release: jest.fn(),
  };
  AudioModule.AudioStream.mockImplementation(() => stream);
});

test.each([true, false])('a permission response with granted %p is passed on', async (granted) => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted });
  expect(await microphoneService.requestPermission()).toBe(granted);
});

test('buffers arrive as float samples with their actual sample rate', async () => {
  const listener = jest.fn();
  await microphoneService.startCapture(listener);
  const samples = new Float32Array([0.5, -0.25]);
  stream.addListener.mock.calls[0][1]({ data: samples.buffer, sampleRate: 44_100 });
  expect(listener).toHaveBeenCalledWith(samples, 44_100);
});

test('stopping releases the stream', async () => {
  const stopCapture = await microphoneService.startCapture(jest.fn());
  stopCapture();
  expect(stream.stop).toHaveBeenCalled();
  expect(stream.release).toHaveBeenCalled();
});

test('a stream that fails to start is released', async () => {
  stream.start.mockRejectedValue(new Error('The microphone is in use'));
  await expect(microphoneService.startCapture(jest.fn())).rejects.toThrow('in use');
  expect(stream.release).toHaveBeenCalled();
});
