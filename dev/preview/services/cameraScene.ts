import { encodeJpeg } from './imageResizer';

type Context = OffscreenCanvasRenderingContext2D;
type Rectangle = [x: number, y: number, width: number, height: number];

const SCENE_WIDTH = 300;
const SCENE_HEIGHT = 400;
const PIXELS_PER_UNIT = 8;
const GROUND_Y = 330;

/** The front, the entrance, the upper floors and the garden side. `x` and `y` locate the top left corner. */
const CROPS = [
  { x: 0, y: 0, zoom: 1 },
  { x: 75, y: 160, zoom: 2 },
  { x: 25, y: 26, zoom: 1.8 },
  { x: 125, y: 140, zoom: 1.75 },
];

function fillRectangle(
  context: Context,
  fill: string | CanvasGradient,
  rectangle: Rectangle,
): void {
  context.fillStyle = fill;
  context.fillRect(...rectangle);
}

function drawBackground(context: Context): void {
  const sky = context.createLinearGradient(0, 0, 0, GROUND_Y);
  sky.addColorStop(0, '#4f97dd');
  sky.addColorStop(1, '#e2f0f8');
  fillRectangle(context, sky, [0, 0, SCENE_WIDTH, GROUND_Y]);
  fillRectangle(context, '#cfc8ba', [0, GROUND_Y, SCENE_WIDTH, 26]);
  fillRectangle(context, '#59606b', [0, GROUND_Y + 26, SCENE_WIDTH, 44]);
}

function drawWindow(context: Context, x: number, y: number): void {
  fillRectangle(context, '#fffaf0', [x - 2, y - 2, 26, 32]);
  fillRectangle(context, '#3f6688', [x, y, 22, 28]);
  fillRectangle(context, '#6f97b8', [x, y, 10, 28]);
  fillRectangle(context, '#b39b78', [x - 5, y + 30, 32, 3]);
}

function drawHotel(context: Context): void {
  fillRectangle(context, '#efdfc3', [56, 96, 188, GROUND_Y - 96]);
  fillRectangle(context, '#b5654a', [50, 86, 200, 12]);
  for (const y of [112, 160, 208]) {
    for (const x of [73, 117, 161, 205]) {
      drawWindow(context, x, y);
    }
  }
  drawWindow(context, 73, 284);
  drawWindow(context, 205, 284);
  fillRectangle(context, '#2d4358', [126, 280, 23, 50]);
  fillRectangle(context, '#2d4358', [151, 280, 23, 50]);
  fillRectangle(context, '#17454f', [96, 254, 108, 20]);
  context.fillStyle = '#f7e3b0';
  context.font = '600 10px serif';
  context.textAlign = 'center';
  context.fillText('RECEPTION', SCENE_WIDTH / 2, 268);
}

function drawTree(context: Context, x: number): void {
  fillRectangle(context, '#6d5138', [x - 2, 290, 4, 46]);
  context.fillStyle = '#3f7d4e';
  context.beginPath();
  context.ellipse(x, 272, 20, 34, 0, 0, 2 * Math.PI);
  context.fill();
}

/** Returns a temporary JPEG file of a hotel, cropped differently for each `photoIndex`. */
export async function renderCameraScene(photoIndex: number): Promise<string> {
  const { x, y, zoom } = CROPS[photoIndex % CROPS.length]!;
  const size = {
    width: SCENE_WIDTH * PIXELS_PER_UNIT,
    height: SCENE_HEIGHT * PIXELS_PER_UNIT,
  };
  const jpeg = await encodeJpeg(size, 0.92, context => {
    context.scale(PIXELS_PER_UNIT * zoom, PIXELS_PER_UNIT * zoom);
    context.translate(-x, -y);
    drawBackground(context);
    drawHotel(context);
    drawTree(context, 30);
    drawTree(context, 270);
  });
  return URL.createObjectURL(jpeg);
}
