import type { Subscribe } from './subscription';

export interface AudioChunk {
  /** Mono PCM, about 100 ms. All zeros while another app has taken the microphone. */
  samples: Int16Array;
  sampleRateHz: number;
}

/** In m/s², gravity included. `timeMs` is on the time base of `MonotonicTime.elapsedMs`. */
export interface AccelerationSample {
  timeMs: number;
  x: number;
  y: number;
  z: number;
}

export interface ProximityReading {
  /** On the time base of `MonotonicTime.elapsedMs`. */
  timeMs: number;
  isNear: boolean;
}

/**
 * A sensor runs while it has at least one subscriber. Subscribing never throws: a sensor that is
 * absent or fails to start delivers nothing, which the subscriber detects by timeout.
 */
export interface SensorSource {
  onAudioChunk: Subscribe<AudioChunk>;
  /** Delivers whether `onAudioChunk` has a subscriber, at once and on each change. Starts nothing. */
  onRecordingChange: Subscribe<boolean>;
  /** Delivers about 50 samples per second, in batches of about 100 ms. */
  onAccelerationBatch: Subscribe<AccelerationSample[]>;
  /** Delivers the current reading soon after subscription, then each change. */
  onProximityReading: Subscribe<ProximityReading>;
  /** True while a charger is connected, also with a full or charge-limited battery. */
  isPluggedIn(): Promise<boolean>;
  onPlugChange: Subscribe<boolean>;
}

export type MicrophoneSensor = Pick<SensorSource, 'onAudioChunk' | 'onRecordingChange'>;
