const WIDTH = 800;
const HEIGHT = 600;

type Context = CanvasRenderingContext2D;
type Point = [x: number, y: number];

const CENTER: Point = [WIDTH / 2, HEIGHT / 2];

function fillPath(context: Context, color: string, pathData: string): void {
  context.fillStyle = color;
  context.fill(new Path2D(pathData));
}

function strokePath(context: Context, color: string, width: number, pathData: string): void {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.stroke(new Path2D(pathData));
}

function fillCircle(context: Context, color: string, [x, y]: Point, radius: number): void {
  context.fillStyle = color;
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fill();
}

function listCirclePoints([x, y]: Point, radius: number, count: number): Point[] {
  return Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * index) / count;
    return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
  });
}

function drawWornTire(context: Context): void {
  fillPath(context, '#6a7078', 'M0 0H800V600H0Z');
  fillPath(context, '#8b8882', 'M0 480H800V600H0Z');
  fillCircle(context, '#1b1c1e', CENTER, 260);
  for (const point of listCirclePoints(CENTER, 260, 56)) {
    strokePath(context, '#060708', 7, `M${CENTER}L${point}`);
  }
  strokePath(context, '#77736c', 26, 'M484 68A247 247 0 0 1 639 236');
  fillCircle(context, '#2a2c30', CENTER, 232);
  fillCircle(context, '#dde1e5', CENTER, 160);
  fillCircle(context, '#9aa1a8', CENTER, 146);
  fillCircle(context, '#c9ced3', CENTER, 90);
  for (const point of listCirclePoints(CENTER, 118, 10)) fillCircle(context, '#232528', point, 15);
  for (const point of listCirclePoints(CENTER, 68, 10)) fillCircle(context, '#5d636a', point, 8);
  fillCircle(context, '#3a3e43', CENTER, 42);
}

function drawDeadLamp(context: Context): void {
  fillPath(context, '#d3d6da', 'M0 0H800V600H0Z');
  strokePath(context, '#ffffff', 50, 'M0 110H800');
  strokePath(context, '#c8252b', 50, 'M0 110h110m110 0h110m110 0h110m110 0h110');
  fillPath(context, '#454a50', 'M0 170H800V500H0Z');
  fillPath(context, '#1c1e20', 'M0 500H800V600H0Z');
  const lamps: [center: Point, lensColor: string, diodeColor: string][] = [
    [[265, 335], '#f0362f', '#ffc9a8'],
    [[535, 335], '#54161a', '#3a0f12'],
  ];
  for (const [center, lensColor, diodeColor] of lamps) {
    fillCircle(context, '#101113', center, 118);
    fillCircle(context, lensColor, center, 100);
    for (const point of [center, ...listCirclePoints(center, 60, 8)]) {
      fillCircle(context, diodeColor, point, 12);
    }
  }
}

function drawCrackedMirror(context: Context): void {
  fillPath(context, '#8fa6ba', 'M0 0H800V600H0Z');
  fillPath(context, '#e8eaec', 'M640 0H800V600H600Z');
  fillPath(context, '#26323c', 'M680 40H800V330H660Z');
  strokePath(context, '#2b2e32', 22, 'M480 130L635 100M480 470L610 510');
  strokePath(context, '#17181a', 56, 'M280 80H490V520H280Z');
  fillPath(context, '#c5dcec', 'M275 75H495V525H275Z');
  fillPath(context, '#6f757b', 'M275 360H495V525H275Z');
  fillPath(context, '#f4f5f6', 'M495 150L410 270V385L495 470Z');
  strokePath(
    context,
    '#39424a',
    3,
    'M275 150L350 250L420 190L495 170M350 250L345 75M350 250L275 300',
  );
  strokePath(context, '#39424a', 3, 'M350 250L370 380L330 525M350 250L495 340');
}

const SCENES = [drawWornTire, drawDeadLamp, drawCrackedMirror];

/** Draws a truck part by flashlight, and returns it as a JPEG data URL. */
export function drawTruckPhoto(photoIndex: number): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser provides no 2D canvas context');
  context.lineJoin = 'round';
  SCENES[photoIndex % SCENES.length]?.(context);

  const vignette = context.createRadialGradient(...CENTER, 150, ...CENTER, 520);
  vignette.addColorStop(0, '#00000000');
  vignette.addColorStop(1, '#000000a0');
  context.fillStyle = vignette;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  return canvas.toDataURL('image/jpeg', 0.7);
}
