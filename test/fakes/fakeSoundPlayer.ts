import type { FakePrivateFiles } from './fakePrivateFiles';
import type { SoundPlayer, SoundSource } from '../../src/ports/soundPlayer';

/** The leading bytes of WAV, MP3, Ogg and FLAC files. */
const AUDIO_MAGIC = /^(RIFF|ID3|OggS|fLaC)/;

export class FakeSoundPlayer implements SoundPlayer {
  readonly playedSounds: SoundSource[] = [];
  currentSound: SoundSource | null = null;
  /** The duration of every file that starts like an audio file. */
  durationMs = 3000;

  constructor(private readonly privateFiles: FakePrivateFiles) {}

  playSound(source: SoundSource): void {
    this.playedSounds.push(source);
    this.currentSound = source;
  }

  stopSound(): void {
    this.currentSound = null;
  }

  async getDurationMs(uri: string): Promise<number | null> {
    const leadingBytes = this.privateFiles.getBytesAtUri(uri)?.subarray(0, 4) ?? [];
    return AUDIO_MAGIC.test(String.fromCharCode(...leadingBytes)) ? this.durationMs : null;
  }
}
