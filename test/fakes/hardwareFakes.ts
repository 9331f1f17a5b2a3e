import type { CoreFakes } from './coreFakes';
import { FakeHardwareUseSource } from './fakeHardwareUseSource';
import type { HardwarePorts } from '../../src/ports/hardwarePorts';
import { observeSubscribers } from '../../src/utils/observeSubscribers';

export const HARDWARE_PORTS_ABSENT_ON_IOS = {
  hardwareUseSource: null,
} satisfies Partial<HardwarePorts>;

export function createHardwareFakes(core: CoreFakes) {
  const microphone = observeSubscribers(core.sensorSource.onAudioChunk.bind(core.sensorSource));
  core.sensorSource.onAudioChunk = microphone.subscribe;
  return {
    hardwareUseSource: new FakeHardwareUseSource(core, microphone.onActiveChange),
  } satisfies HardwarePorts;
}
