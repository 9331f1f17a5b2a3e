import { createRoot } from 'react-dom/client';

import { startPhone } from './startPhone';

// The page loads itself in a frame, so that the app measures a phone-sized window.
if (window.parent === window) {
  createRoot(document.getElementById('root')!).render(
    <main className="workbench">
      <iframe className="phone" title="Phone" src={`/phone${location.search}`} allow="autoplay" />
      <div className="simulator" id="simulator" />
    </main>,
  );
} else {
  void startPhone({
    appElement: document.getElementById('root')!,
    simulatorElement: window.parent.document.getElementById('simulator')!,
    parameters: new URLSearchParams(location.search),
  });
}
