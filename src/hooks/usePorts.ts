import { createContext, useContext } from 'react';

import type { Ports } from '../ports';

export const PortsContext = createContext<Ports | null>(null);

/** For feedback, the time, and hiding the rows of a null port. State changes go through thunks. */
export function usePorts(): Ports {
  const ports = useContext(PortsContext);
  if (ports === null) {
    throw new Error('usePorts was called outside PortsContext');
  }
  return ports;
}
