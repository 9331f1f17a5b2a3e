import type { CoreFakes } from './coreFakes';
import type { IntruderPorts } from '../../src/ports/intruderPorts';

export const INTRUDER_PORTS_ABSENT_ON_IOS = {} satisfies Partial<IntruderPorts>;

export function createIntruderFakes(_core: CoreFakes) {
  return {} satisfies IntruderPorts;
}
