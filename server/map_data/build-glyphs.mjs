// Renders the signed distance field glyphs with which MapLibre draws labels.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import fontnik from 'fontnik';

const FONT_DIRECTORY = path.join(import.meta.dirname, 'node_modules/@expo-google-fonts/noto-sans');
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../assets/map/glyphs');
const VARIANTS_BY_FONT_STACK = {
  'Noto Sans Regular': '400Regular',
  'Noto Sans Medium': '500Medium',
  'Noto Sans Italic': '400Regular_Italic',
};
const RANGE_LENGTH = 256;
const CODE_UNIT_COUNT = 65_536;
// Latin, Greek, Cyrillic, Vietnamese, punctuation and letter-like symbols.
const RENDERED_RANGE_STARTS = [0, 256, 512, 768, 1024, 7680, 8192, 8448];
// MapLibre Native never draws a tile whose labels need a missing file, so every other range gets
// a protocol buffer that holds one font stack and no glyph.
const EMPTY_RANGE = Buffer.from([0x0a, 0x00]);

const renderRange = promisify(fontnik.range);

for (const [fontStack, variant] of Object.entries(VARIANTS_BY_FONT_STACK)) {
  const font = await readFile(path.join(FONT_DIRECTORY, variant, `NotoSans_${variant}.ttf`));
  const directory = path.join(OUTPUT_DIRECTORY, fontStack);
  await mkdir(directory, { recursive: true });
  for (let start = 0; start < CODE_UNIT_COUNT; start += RANGE_LENGTH) {
    const end = start + RANGE_LENGTH - 1;
    const glyphs = RENDERED_RANGE_STARTS.includes(start) ? await renderRange({ font, start, end }) : EMPTY_RANGE;
    await writeFile(path.join(directory, `${start}-${end}.pbf`), glyphs);
  }
}
