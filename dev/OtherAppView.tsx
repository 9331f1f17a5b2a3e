import type { CSSProperties, ReactElement } from 'react';

import { darkPalette } from '../src/theme/palette';

type Props = { label: string; iconUri?: string; onReturn: () => void };

/** Fills the preview's phone while another app is in front of Lapwing. */
export default function OtherAppView({ label, iconUri, onReturn }: Props): ReactElement {
  return (
    <div style={styles.view}>
      {iconUri && <img alt="" src={iconUri} style={styles.icon} />}
      <h1 style={styles.title}>{label} is open</h1>
      <button style={styles.button} onClick={onReturn}>
        Return to Lapwing
      </button>
    </div>
  );
}

const styles = {
  view: {
    position: 'fixed',
    inset: 0,
    display: 'grid',
    placeContent: 'center',
    justifyItems: 'center',
    gap: 20,
    background: darkPalette.card,
    color: darkPalette.text,
    fontFamily: 'system-ui, sans-serif',
  },
  icon: { width: 72, borderRadius: 20 },
  title: { margin: 0, fontSize: 22 },
  button: { padding: '14px 20px', border: 0, borderRadius: 14, font: 'inherit', cursor: 'pointer' },
} satisfies Record<string, CSSProperties>;
