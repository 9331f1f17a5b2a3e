export type Tone = 'neutral' | 'safe' | 'unknown' | 'dangerous' | 'information';

type ToneColors = {
  /** Text and icons, on `tint`, a card or the background. */
  text: string;
  tint: string;
  border: string;
  /** Rings and chart bars. Its contrast is too low for text. */
  graphic: string;
};

export type Palette = {
  isDark: boolean;
  background: string;
  card: string;
  text: string;
  mutedText: string;
  primary: string;
  onPrimary: string;
  danger: string;
  onDanger: string;
  accent: string;
  border: string;
  divider: string;
  controlOutline: string;
  iconTile: string;
  secondaryFill: string;
  mutedGraphic: string;
  ripple: string;
  scrim: string;
  shadow: string;
  tones: Record<Tone, ToneColors>;
};

export const logoColors = { background: '#00a67c', bird: '#ffffff', detail: '#0f172a' } as const;

export const lightPalette: Palette = {
  isDark: false,
  background: '#f5f3ef',
  card: '#ffffff',
  text: '#0f172a',
  mutedText: '#5b6b80',
  primary: '#0f172a',
  onPrimary: '#ffffff',
  danger: '#dc2626',
  onDanger: '#ffffff',
  accent: '#00a67c',
  border: '#e2e8f0',
  divider: '#f1f5f9',
  controlOutline: '#64748b',
  iconTile: '#f8fafc',
  secondaryFill: '#f1f5f9',
  mutedGraphic: '#94a3b8',
  ripple: '#94a3b840',
  scrim: '#00000099',
  shadow: '#00000040',
  tones: {
    neutral: { text: '#0f172a', tint: '#f1f5f9', border: '#e2e8f0', graphic: '#0f172a' },
    safe: { text: '#166534', tint: '#dcfce7', border: '#86efac', graphic: '#22c55e' },
    unknown: { text: '#92400e', tint: '#fef3c7', border: '#fcd34d', graphic: '#f59e0b' },
    dangerous: { text: '#b91c1c', tint: '#fee2e2', border: '#f69898', graphic: '#dc2626' },
    information: { text: '#0369a1', tint: '#e0f2fe', border: '#7dd3fc', graphic: '#0ea5e9' },
  },
};

export const darkPalette: Palette = {
  isDark: true,
  background: '#0f172a',
  card: '#1e293b',
  text: '#f8fafc',
  mutedText: '#94a3b8',
  primary: '#ffffff',
  onPrimary: '#0f172a',
  danger: '#dc2626',
  onDanger: '#ffffff',
  accent: '#34d399',
  border: '#334155',
  divider: '#334155',
  controlOutline: '#64748b',
  iconTile: '#334155',
  secondaryFill: '#334155',
  mutedGraphic: '#94a3b8',
  ripple: '#94a3b840',
  scrim: '#00000099',
  shadow: '#00000066',
  tones: {
    neutral: { text: '#f8fafc', tint: '#334155', border: '#334155', graphic: '#ffffff' },
    safe: { text: '#4ade80', tint: '#22c55e33', border: '#22c55e88', graphic: '#22c55e' },
    unknown: { text: '#fcd34d', tint: '#f59e0b33', border: '#f59e0b88', graphic: '#f59e0b' },
    dangerous: { text: '#fca5a5', tint: '#ef444433', border: '#ef444488', graphic: '#ef4444' },
    information: { text: '#38bdf8', tint: '#38bdf82b', border: '#38bdf888', graphic: '#38bdf8' },
  },
};

/** No status colour is legible on red, so every tone is white there. */
const alarmToneColors: ToneColors = {
  text: '#ffffff',
  tint: '#991b1b',
  border: '#c33c3c',
  graphic: '#ffffff',
};

export const alarmPalette: Palette = {
  isDark: true,
  background: '#b91c1c',
  card: '#c33c3c',
  text: '#ffffff',
  mutedText: '#fef2f2',
  primary: '#ffffff',
  onPrimary: '#b91c1c',
  danger: '#ffffff',
  onDanger: '#b91c1c',
  accent: '#ffffff',
  border: '#c33c3c',
  divider: '#b91c1c',
  controlOutline: '#fecaca',
  iconTile: '#991b1b',
  secondaryFill: '#991b1b',
  mutedGraphic: '#fecaca',
  ripple: '#450a0a40',
  scrim: '#00000099',
  shadow: '#00000066',
  tones: {
    neutral: alarmToneColors,
    safe: alarmToneColors,
    unknown: alarmToneColors,
    dangerous: alarmToneColors,
    information: alarmToneColors,
  },
};
