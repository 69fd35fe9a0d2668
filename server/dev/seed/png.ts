import { crc32, deflateSync } from 'node:zlib';

/** Shapes use a canvas of 120 by 90 units. */
const PIXELS_PER_UNIT = 10;
const WIDTH = 120 * PIXELS_PER_UNIT;
const HEIGHT = 90 * PIXELS_PER_UNIT;

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BIT_DEPTH = 8;
const INDEXED_COLOR_TYPE = 3;

/** A shape's width at `depth` below its top edge, both as fractions of its bounding box. */
const WIDTH_FUNCTIONS = {
  rectangle: (): number => 1,
  triangle: (depth: number): number => depth,
  ellipse: (depth: number): number => 2 * Math.sqrt(depth * (1 - depth)),
};

export type Shape = [
  kind: keyof typeof WIDTH_FUNCTIONS,
  hexColor: string,
  left: number,
  top: number,
  width: number,
  height: number,
];

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([
    encodeUint32(data.length),
    body,
    encodeUint32(crc32(body)),
  ]);
}

function getPixelColumn(x: number): number {
  return Math.min(WIDTH, Math.max(0, Math.round(x * PIXELS_PER_UNIT)));
}

/** Returns a filter byte of 0, then one palette index per pixel. */
function renderScanline(shapes: Shape[], rowIndex: number): Buffer {
  const scanline = Buffer.alloc(1 + WIDTH);
  for (const [index, [kind, , left, top, width, height]] of shapes.entries()) {
    const depth = (rowIndex / PIXELS_PER_UNIT - top) / height;
    if (depth >= 0 && depth < 1) {
      const inset = (width * (1 - WIDTH_FUNCTIONS[kind](depth))) / 2;
      scanline.fill(
        index,
        1 + getPixelColumn(left + inset),
        1 + getPixelColumn(left + width - inset),
      );
    }
  }
  return scanline;
}

/** Returns a PNG of up to 256 `shapes`, painted in order. */
export function renderPng(shapes: Shape[]): Buffer {
  const header = Buffer.concat([
    encodeUint32(WIDTH),
    encodeUint32(HEIGHT),
    Buffer.from([BIT_DEPTH, INDEXED_COLOR_TYPE, 0, 0, 0]),
  ]);
  const palette = shapes.map(([, hexColor]) => hexColor).join('');
  const scanlines = Array.from({ length: HEIGHT }, (_, rowIndex) =>
    renderScanline(shapes, rowIndex),
  );
  return Buffer.concat([
    SIGNATURE,
    encodeChunk('IHDR', header),
    encodeChunk('PLTE', Buffer.from(palette, 'hex')),
    encodeChunk('IDAT', deflateSync(Buffer.concat(scanlines))),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
