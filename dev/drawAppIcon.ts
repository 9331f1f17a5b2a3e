/** Stroked paths in a 48 by 48 view box. */
const GLYPHS = {
  bag: 'M14 19h20l1 16H13zM19 22v-5a5 5 0 0 1 10 0v5',
  bank: 'M12 20l12-8 12 8zM16 24v7M24 24v7M32 24v7M12 35h24',
  bolt: 'M26 11L15 27h8l-1 10 11-16h-8z',
  book: 'M24 17c-3-3-8-3-12-2v17c4-1 9-1 12 2 3-3 8-3 12-2V15c-4-1-9-1-12 2v17',
  calculator: 'M13 18h8M17 14v8M27 18h8M14 27l6 6M20 27l-6 6M27 28h8M27 33h8',
  calendar: 'M13 15h22v20H13zM13 22h22M19 12v5M29 12v5',
  camera: 'M12 18h6l2-3h8l2 3h6v15H12zM20 25a4 4 0 1 0 8 0 4 4 0 1 0-8 0',
  card: 'M11 16h26v17H11zM11 22h26M16 28h5',
  chat: 'M12 14h24v16H22l-6 6v-6h-4zM18 22h12',
  clock: 'M12 24a12 12 0 1 0 24 0 12 12 0 1 0-24 0M24 17v7l5 3',
  cloud: 'M17 32a6 6 0 0 1 0-12 8 8 0 0 1 15 2 5 5 0 0 1 0 10z',
  folder: 'M12 15h9l3 4h12v14H12z',
  globe: 'M12 24a12 12 0 1 0 24 0 12 12 0 1 0-24 0h24M24 12c-7 7-7 17 0 24 7-7 7-17 0-24',
  grid: 'M14 14h8v8h-8zM26 14h8v8h-8zM14 26h8v8h-8zM26 26h8v8h-8z',
  heart: 'M24 35C6 24 15 9 24 19c9-10 18 5 0 16z',
  lines: 'M15 16h18M15 24h18M15 32h11',
  mail: 'M12 16h24v17H12zM12 17l12 9 12-9',
  microphone: 'M20 16a4 4 0 0 1 8 0v7a4 4 0 0 1-8 0zM15 23a9 9 0 0 0 18 0M24 32v5',
  music: 'M20 32V16l13-3v16a3 3 0 1 1-3-3h3M20 32a3 3 0 1 1-3-3h3',
  person: 'M19 18a5 5 0 1 0 10 0 5 5 0 1 0-10 0M14 35c1-10 19-10 20 0',
  phone: 'M14 13h5l2 6-3 3q3 6 8 8l3-3 6 2v5c-10 4-25-11-21-21z',
  picture: 'M12 14h24v20H12zM12 31l8-8 6 6 3-3 7 6M30 19h.1',
  pin: 'M24 37c-6-7-9-11-9-16a9 9 0 0 1 18 0c0 5-3 9-9 16zM24 21h.1',
  play: 'M19 14l16 10-16 10z',
  shield: 'M24 11l11 4c0 11-3 18-11 22-8-4-11-11-11-22zM20 23l3 3 6-6',
  sliders: 'M13 17h22M13 24h22M13 31h22M19 14v6M29 21v6M22 28v6',
  sync: 'M14 22a10 10 0 0 1 19-3M34 13v7h-7M34 26a10 10 0 0 1-19 3M14 35v-7h7',
};

export type Glyph = keyof typeof GLYPHS;

/** Returns an SVG data URI: a white `glyph` on a gradient around `hue`, in degrees. */
export function drawAppIcon(glyph: Glyph, hue: number): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">
    <linearGradient id="fill" x2="1" y2="1">
      <stop stop-color="hsl(${hue} 68% 52%)"/><stop offset="1" stop-color="hsl(${hue + 16} 70% 38%)"/>
    </linearGradient>
    <rect width="48" height="48" fill="url(#fill)"/>
    <path d="${GLYPHS[glyph]}" fill="none" stroke="white" stroke-width="2.6"
      stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
