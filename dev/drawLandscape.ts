import { base64 } from '@scure/base';

const WIDTH = 800;
const HEIGHT = 600;
const RIDGE_COUNT = 4;
const RIDGE_STEP = 20;
const SKY_HUES = [205, 24, 160, 265, 340, 45, 185];

/** Returns a JPEG of hills under a sun. Each `seed` gives another picture. */
export function drawLandscape(seed: number): Uint8Array {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (context === null) {
    throw new Error('The canvas has no 2d context');
  }
  const hue = SKY_HUES[seed % SKY_HUES.length] ?? 0;
  const sky = context.createLinearGradient(0, 0, 0, HEIGHT);
  sky.addColorStop(0, `hsl(${hue} 65% 70%)`);
  sky.addColorStop(0.7, `hsl(${hue + 25} 85% 90%)`);
  context.fillStyle = sky;
  context.fillRect(0, 0, WIDTH, HEIGHT);

  context.fillStyle = 'hsl(45 100% 97%)';
  context.arc(220 + ((seed * 137) % 360), 130 + ((seed * 53) % 70), 52, 0, 2 * Math.PI);
  context.fill();

  for (let ridgeIndex = 0; ridgeIndex < RIDGE_COUNT; ridgeIndex += 1) {
    const phase = 1.7 * seed + 2.3 * ridgeIndex;
    context.beginPath();
    context.moveTo(0, HEIGHT);
    for (let x = 0; x <= WIDTH; x += RIDGE_STEP) {
      const offset = 42 * Math.sin(x / 130 + phase) + 14 * Math.sin(x / 47 + 2 * phase);
      context.lineTo(x, 290 + 72 * ridgeIndex + offset);
    }
    context.lineTo(WIDTH, HEIGHT);
    context.fillStyle = `hsl(${hue} 34% ${64 - 12 * ridgeIndex}%)`;
    context.fill();
  }
  return base64.decode(canvas.toDataURL('image/jpeg', 0.85).replace(/^.*,/, ''));
}
