import type { FakeClock } from './fakeClock';
import { createAmbientAudio, createClapAudio } from './sensorSignals';
import type {
  AccelerationSample,
  AudioChunk,
  ProximityReading,
  SensorSource,
} from '../../src/ports/sensorSource';
import type { Unsubscribe } from '../../src/ports/subscription';
import { createEmitter, type Emitter } from '../../src/utils/emitter';
import { observeSubscribers } from '../../src/utils/observeSubscribers';

const BATCH_INTERVAL_MS = 100;
const SAMPLE_INTERVAL_MS = 20;
const SAMPLE_RATE_HZ = 16_000;
const CHUNK_SAMPLE_COUNT = (SAMPLE_RATE_HZ * BATCH_INTERVAL_MS) / 1000;
const GRAVITY = 9.81;

/** A phone at rest in a quiet room. Queued claps and movements replay as the clock advances. */
export class FakeSensorSource implements SensorSource {
  isPlugged = false;
  isNear = false;
  /** False simulates a microphone and an accelerometer that have stopped. */
  isDelivering = true;
  /** True simulates another app that has taken the microphone. */
  isMicrophoneSilenced = false;
  private pendingAudio: Int16Array = new Int16Array();
  private readonly pendingAccelerations: number[] = [];
  private readonly ambientAudio = createAmbientAudio(BATCH_INTERVAL_MS, SAMPLE_RATE_HZ);
  private readonly audioEmitter = createEmitter<AudioChunk>();
  private readonly accelerationEmitter = createEmitter<AccelerationSample[]>();
  private readonly proximityEmitter = createEmitter<ProximityReading>();
  private readonly plugEmitter = createEmitter<boolean>();
  private readonly microphone = observeSubscribers<AudioChunk>((handler) =>
    this.subscribeToBatches(this.audioEmitter, handler),
  );
  private cancelBatch: Unsubscribe | null = null;

  readonly onAudioChunk = this.microphone.subscribe;
  readonly onRecordingChange = this.microphone.onActiveChange;
  readonly onPlugChange = this.plugEmitter.subscribe;

  constructor(private readonly clock: FakeClock) {}

  onAccelerationBatch(handler: (samples: AccelerationSample[]) => void): Unsubscribe {
    return this.subscribeToBatches(this.accelerationEmitter, handler);
  }

  onProximityReading(handler: (reading: ProximityReading) => void): Unsubscribe {
    this.clock.scheduleTask(0, () => this.setNear(this.isNear));
    return this.proximityEmitter.subscribe(handler);
  }

  async isPluggedIn(): Promise<boolean> {
    return this.isPlugged;
  }

  isMicrophoneOpen(): boolean {
    return this.audioEmitter.getSubscriberCount() > 0;
  }

  setPlugged(isPlugged: boolean): void {
    this.isPlugged = isPlugged;
    this.plugEmitter.emit(isPlugged);
  }

  setNear(isNear: boolean): void {
    this.isNear = isNear;
    this.proximityEmitter.emit({ isNear, timeMs: this.clock.getMonotonicTime().elapsedMs });
  }

  /** Queues `clapCount` claps, and returns how long they take to replay, in ms. */
  queueClaps(clapCount: number): number {
    this.pendingAudio = createClapAudio({ clapCount, sampleRateHz: SAMPLE_RATE_HZ });
    this.scheduleBatch();
    return Math.ceil(this.pendingAudio.length / CHUNK_SAMPLE_COUNT) * BATCH_INTERVAL_MS;
  }

  /** Queues a sideways `acceleration`, in m/s², that lasts `durationMs`. */
  queueMovement(acceleration: number, durationMs: number): void {
    this.pendingAccelerations.push(...Array(durationMs / SAMPLE_INTERVAL_MS).fill(acceleration));
    this.scheduleBatch();
  }

  private subscribeToBatches<Batch>(emitter: Emitter<Batch>, handler: (batch: Batch) => void) {
    const unsubscribe = emitter.subscribe(handler);
    this.scheduleBatch();
    return unsubscribe;
  }

  private scheduleBatch(): void {
    this.cancelBatch?.();
    this.cancelBatch = this.clock.scheduleTask(BATCH_INTERVAL_MS, () => this.deliverBatch());
  }

  private deliverBatch(): void {
    const chunk = { samples: this.takeAudio(), sampleRateHz: SAMPLE_RATE_HZ };
    const samples = this.takeAccelerationSamples();
    if (this.isDelivering) {
      this.audioEmitter.emit(chunk);
      this.accelerationEmitter.emit(samples);
    }
    const hasSubscriber =
      this.isMicrophoneOpen() || this.accelerationEmitter.getSubscriberCount() > 0;
    if (hasSubscriber || this.pendingAudio.length > 0 || this.pendingAccelerations.length > 0) {
      this.scheduleBatch();
    }
  }

  private takeAudio(): Int16Array {
    const samples = this.pendingAudio.subarray(0, CHUNK_SAMPLE_COUNT);
    this.pendingAudio = this.pendingAudio.subarray(CHUNK_SAMPLE_COUNT);
    if (this.isMicrophoneSilenced) {
      return new Int16Array(CHUNK_SAMPLE_COUNT);
    }
    return samples.length > 0 ? samples : this.ambientAudio;
  }

  private takeAccelerationSamples(): AccelerationSample[] {
    const startMs = this.clock.getMonotonicTime().elapsedMs - BATCH_INTERVAL_MS;
    return Array.from({ length: BATCH_INTERVAL_MS / SAMPLE_INTERVAL_MS }, (_, index) => ({
      timeMs: startMs + (index + 1) * SAMPLE_INTERVAL_MS,
      x: this.pendingAccelerations.shift() ?? 0,
      y: 0,
      z: GRAVITY,
    }));
  }
}
