import {
  createTapDetector,
  type RejectionReason,
  type TapDetector,
  type TapDetectorOptions,
  type TapProgress,
} from '@/domain/tapMeasurement/createTapDetector';
import type { Services } from '@/services/Services';

const ROUND_TIMEOUT_MS = 20_000;
/** A call or another app takes the microphone without an event: the buffers just stop. */
const BUFFER_TIMEOUT_MS = 3_000;

export type ListeningProblem = RejectionReason | 'denied' | 'interrupted' | 'unavailable';
export type ListeningOutcome = { frequencyHz: number } | { problem: ListeningProblem };

interface ListeningOptions extends Omit<TapDetectorOptions, 'sampleRate'> {
  signal: AbortSignal;
  onProgress(progress: TapProgress): void;
}

function captureRound(
  { microphone, system }: Services,
  { signal, onProgress, ...detectorOptions }: ListeningOptions,
) {
  return new Promise<ListeningOutcome>((resolve) => {
    let detector: TapDetector | undefined;
    let rejectionReason: RejectionReason = 'tooQuiet';
    let isFinished = false;

    const interruptRound = () => finishRound({ problem: 'interrupted' });
    const roundTimeout = setTimeout(
      () => finishRound({ problem: rejectionReason }),
      ROUND_TIMEOUT_MS,
    );
    let bufferTimeout = setTimeout(interruptRound, BUFFER_TIMEOUT_MS);
    const unsubscribeFromAppState = system.subscribeToAppState((appState) => {
      if (appState === 'background') interruptRound();
    });
    signal.addEventListener('abort', interruptRound);
    const capture = microphone.startCapture(analyzeSamples).catch((error: unknown) => {
      system.logError(error);
      finishRound({ problem: 'unavailable' });
    });

    function analyzeSamples(samples: Float32Array, sampleRate: number): void {
      if (isFinished) return;
      clearTimeout(bufferTimeout);
      bufferTimeout = setTimeout(interruptRound, BUFFER_TIMEOUT_MS);

      detector ??= createTapDetector({ ...detectorOptions, sampleRate });
      const progress = detector.pushSamples(samples);
      onProgress(progress);
      if ('frequencyHz' in progress.measurement) finishRound(progress.measurement);
      else rejectionReason = progress.measurement.rejectionReason;
    }

    function finishRound(outcome: ListeningOutcome): void {
      if (isFinished) return;
      isFinished = true;
      clearTimeout(roundTimeout);
      clearTimeout(bufferTimeout);
      unsubscribeFromAppState();
      // The round can end while the microphone is still starting.
      capture.then((stopCapture) => stopCapture?.()).catch(system.logError);
      resolve(outcome);
    }
  });
}

/** Listens until enough taps agree, the time is up, the app is backgrounded or `signal` aborts. */
export async function listenForTaps(
  services: Services,
  options: ListeningOptions,
): Promise<ListeningOutcome> {
  const isGranted = await services.microphone.requestPermission().catch(services.system.logError);
  if (isGranted === undefined) return { problem: 'unavailable' };
  if (!isGranted) return { problem: 'denied' };
  return options.signal.aborted ? { problem: 'interrupted' } : captureRound(services, options);
}
