import { base64 } from '@scure/base';

const WIDTH = 300;
const HEIGHT = 400;
const PIXEL_RATIO = 3;

const SHORT_HAIR =
  'M78 180C58 84 118 72 152 76C206 70 240 110 222 180C214 150 206 136 196 126C160 142 124 140 102 128C88 144 84 160 78 180Z';
const LONG_HAIR =
  'M60 310C44 170 66 76 150 76C234 76 256 170 240 310L208 300C232 220 216 150 172 122C150 150 110 160 86 168C78 220 82 260 92 300Z';
const CAP = 'M76 160C70 54 230 54 224 160C180 140 120 140 76 160Z';

const PEOPLE = [
  {
    wall: '#c9b79c',
    skin: '#c68e63',
    hair: '#1f1a17',
    shirt: '#33475b',
    hairPath: SHORT_HAIR,
    tilt: -0.07,
  },
  {
    wall: '#8fa6b8',
    skin: '#e8b994',
    hair: '#5a3521',
    shirt: '#8c3b4a',
    hairPath: LONG_HAIR,
    tilt: 0.06,
  },
  { wall: '#56617a', skin: '#d9a47c', hair: '#b4532a', shirt: '#20262e', hairPath: CAP, tilt: 0.1 },
] as const;

type Person = (typeof PEOPLE)[number];

function fillPath(context: CanvasRenderingContext2D, color: string, path: string): void {
  context.fillStyle = color;
  context.fill(new Path2D(path));
}

function getEllipsePath(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  return `M${x - radiusX} ${y}a${radiusX} ${radiusY} 0 1 0 0-0.01Z`;
}

function drawRoom(context: CanvasRenderingContext2D, { wall }: Person): void {
  fillPath(context, wall, `M0 0H${WIDTH}V${HEIGHT}H0Z`);
  fillPath(context, '#ffffff30', 'M0 0H300V36L0 62Z');
  fillPath(context, '#ffffff70', 'M236 84L300 78V160H236ZM236 168H300V250H236Z');
  fillPath(context, '#00000024', 'M0 130H46V204H0ZM0 290H300V400H0Z');
}

function drawPerson(context: CanvasRenderingContext2D, person: Person): void {
  context.translate(WIDTH / 2, HEIGHT / 2);
  context.rotate(person.tilt);
  context.translate(-WIDTH / 2, -HEIGHT / 2);
  fillPath(context, person.shirt, 'M-10 430C-10 330 60 306 150 300C240 306 310 330 310 430Z');
  fillPath(context, person.skin, 'M120 250H180V304C170 332 130 332 120 304Z');
  fillPath(context, '#00000020', 'M120 250H180V280C164 298 136 298 120 280Z');
  fillPath(context, person.skin, getEllipsePath(150, 186, 70, 92));
  for (const side of [-1, 1]) {
    const eyeX = 150 + side * 28;
    fillPath(context, person.skin, getEllipsePath(150 + side * 70, 194, 10, 17));
    fillPath(context, '#ffffff', getEllipsePath(eyeX, 186, 13, 7.5));
    fillPath(context, '#2b1d14', getEllipsePath(eyeX, 187, 6));
    fillPath(context, '#ffffff', getEllipsePath(eyeX + 2, 185, 1.5));
    fillPath(context, '#2b1d14', `M${eyeX - 16} 172q16-13 32 0q-16-5-32 0Z`);
  }
  fillPath(context, '#00000022', 'M150 190L138 222Q150 229 162 222Z');
  fillPath(context, '#8f4a42', 'M129 244Q150 238 171 244Q150 255 129 244Z');
  fillPath(context, person.hair, person.hairPath);
}

/** Returns a JPEG portrait. Consecutive values of `photoIndex` show different people. */
export function drawSelfie(photoIndex: number): Uint8Array {
  const canvas = document.createElement('canvas');
  canvas.width = WIDTH * PIXEL_RATIO;
  canvas.height = HEIGHT * PIXEL_RATIO;
  const context = canvas.getContext('2d');
  if (context === null) {
    throw new Error('The canvas has no 2d context');
  }
  const person = PEOPLE[photoIndex % PEOPLE.length] ?? PEOPLE[0];
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  drawRoom(context, person);
  drawPerson(context, person);
  return base64.decode(canvas.toDataURL('image/jpeg').replace('data:image/jpeg;base64,', ''));
}
