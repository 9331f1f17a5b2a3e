import beacon from '../../assets/sounds/beacon.wav';
import bell from '../../assets/sounds/bell.wav';
import klaxon from '../../assets/sounds/klaxon.wav';
import lapwing from '../../assets/sounds/lapwing.wav';
import siren from '../../assets/sounds/siren.wav';
import warning from '../../assets/sounds/warning.wav';
import type { BuiltInSoundId } from '../ports/soundPlayer';

export const SOUND_ASSETS: Record<BuiltInSoundId, number> = {
  beacon,
  bell,
  klaxon,
  lapwing,
  siren,
  warning,
};
