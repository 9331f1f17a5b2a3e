import type { CorePorts } from './corePorts';

/** Every device capability. `index.ts` passes the phone's adapters; tests and `dev/` pass fakes. */
export type Ports = CorePorts;
