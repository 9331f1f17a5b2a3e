import type { ReactElement } from 'react';

import { usePorts } from '../../hooks/usePorts';

/** Mounted behind every screen and overlay, so that a capture shows nothing. */
export default function SelfieCameraHost(): ReactElement {
  const { foregroundCamera } = usePorts();
  return <foregroundCamera.HostView />;
}
