import { renderPng, type Shape } from './png.ts';

const FRONT_ENTRANCE: Shape[] = [
  ['rectangle', 'b7d8ee', 0, 0, 120, 90],
  ['ellipse', 'fff8e1', 96, 6, 14, 14],
  ['rectangle', '86ad72', 0, 72, 120, 18],
  ['rectangle', 'f5ecdc', 26, 32, 68, 42],
  ['triangle', 'b4573e', 20, 12, 80, 21],
  ...[32, 47, 64, 79].map((left): Shape => [
    'rectangle',
    '5d87a8',
    left,
    38,
    9,
    11,
  ]),
  ['rectangle', '5d87a8', 32, 56, 15, 11],
  ['rectangle', '5d87a8', 73, 56, 15, 11],
  ['rectangle', '27496d', 54, 55, 12, 19],
  ['rectangle', 'd9cfbd', 52, 74, 16, 16],
  ['rectangle', '6b4a32', 10, 58, 3, 18],
  ['ellipse', '4f8252', 1, 40, 21, 24],
];

const REAR_FIRE_EXIT: Shape[] = [
  ['rectangle', 'e7e3da', 0, 0, 120, 90],
  ['rectangle', '9a948a', 0, 78, 120, 12],
  ['rectangle', '5c6670', 38, 20, 36, 58],
  ['rectangle', '8d99a4', 40, 22, 32, 56],
  ['rectangle', 'cfe3ef', 50, 27, 12, 16],
  ['rectangle', '2e7d4f', 43, 51, 26, 3],
  ['rectangle', '1b8a4b', 46, 8, 20, 9],
  ['triangle', 'ffffff', 52, 9, 8, 4],
  ['rectangle', 'ffffff', 55, 13, 2, 3],
  ['rectangle', '22272b', 87, 44, 4, 5],
  ['ellipse', 'c62828', 85, 47, 8, 8],
  ['rectangle', 'c62828', 85, 51, 8, 18],
  ['rectangle', 'ffffff', 85, 56, 8, 5],
];

const POOL_SIGNAGE: Shape[] = [
  ['rectangle', 'bfe0f2', 0, 0, 120, 90],
  ['rectangle', '5f9463', 0, 36, 120, 12],
  ['rectangle', 'ebe1cd', 0, 48, 120, 42],
  ['ellipse', 'ffffff', -14, 57, 104, 46],
  ['ellipse', '3aa6d0', -11, 59, 98, 42],
  ['rectangle', '6b4a32', 27, 32, 1, 22],
  ['triangle', 'ee7d4f', 12, 23, 31, 10],
  ['rectangle', '5c6670', 97, 40, 2, 30],
  ['triangle', '22272b', 84, 17, 28, 25],
  ['triangle', 'ffd23f', 87, 21, 22, 19],
  ['rectangle', '22272b', 97, 28, 2, 7],
  ['ellipse', '22272b', 97, 36, 2, 2],
];

const GUEST_TENT: Shape[] = [
  ['rectangle', '9cc7ec', 0, 0, 120, 90],
  ['ellipse', 'fff8e1', 14, 10, 16, 16],
  ['ellipse', 'dba367', -30, 44, 110, 70],
  ['ellipse', 'dba367', 66, 48, 100, 60],
  ['ellipse', 'c5864a', -30, 64, 190, 70],
  ['triangle', 'f6efe2', 36, 38, 56, 38],
  ['triangle', '5a3e28', 56, 55, 16, 21],
];

/** PNG contents by file name. */
export const PICTURES: Partial<Record<string, Buffer>> = {
  'Front entrance.png': renderPng(FRONT_ENTRANCE),
  'Rear fire exit.png': renderPng(REAR_FIRE_EXIT),
  'Pool signage.png': renderPng(POOL_SIGNAGE),
  'Guest tent.png': renderPng(GUEST_TENT),
};
