import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import JsBarcode from 'jsbarcode';

const WIDTH = 640;
const HEIGHT = 480;
const BAR_PX = 4;
const FRAMES_PER_SECOND = 5;
const [BLACK, WHITE, NO_COLOUR] = [16, 235, 128];

function barsOf(code) {
  const drawn = {};
  JsBarcode(drawn, code, { format: 'EAN13', flat: true });
  return drawn.encodings.map((encoding) => encoding.data).join('');
}

function frame(code) {
  const bars = code ? barsOf(code) : '';
  const left = (WIDTH - bars.length * BAR_PX) / 2;
  const line = Buffer.from(
    Array.from({ length: WIDTH }, (_, x) => (bars[Math.floor((x - left) / BAR_PX)] === '1' ? BLACK : WHITE)),
  );
  return Buffer.concat([
    Buffer.from('FRAME\n'),
    Buffer.alloc(WIDTH * HEIGHT, line),
    Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOUR),
  ]);
}

/** Writes a video for Chromium's fake camera. Each scene is `{code, seconds}`: an EAN-13, or nothing in view. */
export async function barcodeVideo(t, scenes) {
  const folder = await mkdtemp(path.join(tmpdir(), 'pos-camera-'));
  t.after(() => rm(folder, { recursive: true }));
  const file = path.join(folder, 'camera.y4m');
  const frames = scenes.flatMap(({ code, seconds = 1 }) => Array(seconds * FRAMES_PER_SECOND).fill(frame(code)));
  await writeFile(file, [`YUV4MPEG2 W${WIDTH} H${HEIGHT} F${FRAMES_PER_SECOND}:1 Ip A1:1 C420jpeg\n`, ...frames]);
  return file;
}
