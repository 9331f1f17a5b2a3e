import type { CustomSound } from './alarmConfig';
import { DIRECTORIES } from '../../constants/directories';
import type { Ports } from '../../ports';
import type { PickedDocument } from '../../ports/documentPicker';

export const MAX_SOUND_SIZE_MB = 20;
const MAX_SOUND_SIZE_BYTES = MAX_SOUND_SIZE_MB * 1024 * 1024;
/** A shorter sound loops as a faint click. */
const MIN_SOUND_DURATION_MS = 200;
/** A sound must reach -20 dBFS within this time: a thief is gone before a slow intro ends. */
const MAX_INTRO_DURATION_MS = 3000;
const MIN_PEAK_LEVEL = 0.1;

export type SoundRefusal = 'tooLarge' | 'unplayable' | 'tooShort' | 'tooQuiet' | 'copyFailed';

export type SoundImportResult =
  { status: 'imported'; sound: CustomSound } | { status: 'refused'; reason: SoundRefusal };

type SoundPorts = Pick<Ports, 'alarmPlayer' | 'cryptography' | 'privateFiles' | 'soundPlayer'>;

async function findRefusal(
  { alarmPlayer, privateFiles, soundPlayer }: SoundPorts,
  path: string,
): Promise<SoundRefusal | null> {
  // Some document providers report no size, so the copy is measured too.
  const reader = await privateFiles.openReader(path);
  await reader.close();
  if (reader.sizeBytes > MAX_SOUND_SIZE_BYTES) {
    return 'tooLarge';
  }
  const uri = privateFiles.getUri(path);
  const durationMs = await soundPlayer.getDurationMs(uri);
  if (durationMs === null) {
    return 'unplayable';
  }
  if (durationMs < MIN_SOUND_DURATION_MS) {
    return 'tooShort';
  }
  const peakLevel = await alarmPlayer.measurePeakLevel(uri, MAX_INTRO_DURATION_MS);
  if (peakLevel === null) {
    return 'unplayable';
  }
  return peakLevel < MIN_PEAK_LEVEL ? 'tooQuiet' : null;
}

/** Copies `document` into private storage, so that the alarm does not depend on the original. */
export async function importCustomSound(
  ports: SoundPorts,
  document: PickedDocument,
): Promise<SoundImportResult> {
  if (document.sizeBytes !== null && document.sizeBytes > MAX_SOUND_SIZE_BYTES) {
    return { status: 'refused', reason: 'tooLarge' };
  }
  // The iOS player chooses its decoder by the extension.
  const extension = /\.[a-z0-9]{1,5}$/i.exec(document.name)?.[0] ?? '';
  const fileName = ports.cryptography.createUuid() + extension;
  const stagingPath = `${DIRECTORIES.staging}/${fileName}`;
  const path = `${DIRECTORIES.sounds}/${fileName}`;
  try {
    await ports.privateFiles.copyFromUri(document.uri, stagingPath);
    const reason = await findRefusal(ports, stagingPath);
    if (reason !== null) {
      await ports.privateFiles.deletePath(stagingPath);
      return { status: 'refused', reason };
    }
    await ports.privateFiles.renamePath(stagingPath, path);
    return { status: 'imported', sound: { path, name: document.name } };
  } catch {
    return { status: 'refused', reason: 'copyFailed' };
  }
}
