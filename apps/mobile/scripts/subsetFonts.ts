// Cuts Pretendard down to Latin. The full package is too big for the everyday install, so:
//   npm pack pretendard@1.3.9 && tar xzf pretendard-1.3.9.tgz     (in any scratch folder)
//   npx tsx scripts/subsetFonts.ts <scratch folder>/package
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';

type Subsetter = (font: Buffer, text: string, options: object) => Promise<Buffer>;
const subsetFont: Subsetter = createRequire(__filename)('subset-font');

const FONTS = join(__dirname, '../assets/fonts');
const LETTER_RANGES: [number, number][] = [
  [0x20, 0x7e],
  [0xa0, 0x17f], // Latin-1 and Latin Extended-A
  [0x218, 0x21b], // Romanian
];
const PUNCTUATION = '\u2009\u202f‐‑–—‘’‚“”„•…‹›€←→−≈ʻʼ';
const LAYOUT_FEATURES = ['ccmp', 'kern', 'locl', 'mark', 'mkmk', 'tnum'];

/** Family, unique id, full name, PostScript name and typographic family. */
const TITLE_NAME_IDS = [1, 3, 4, 6, 16];
const LICENCE_NAME_IDS = [13, 14];

const utf16 = (text: string): Buffer => Buffer.from(text, 'utf16le').swap16();

/** The licence reserves the font's name for unchanged copies. Ours is as long, so no offset moves. */
function dropReservedName(font: Buffer): void {
  const table = font.readUInt32BE(font.indexOf('name') + 8);
  const strings = table + font.readUInt16BE(table + 4);
  for (let index = 0; index < font.readUInt16BE(table + 2); index++) {
    const record = table + 6 + index * 12;
    if (!TITLE_NAME_IDS.includes(font.readUInt16BE(record + 6))) continue;
    const start = strings + font.readUInt16BE(record + 10);
    const name = font.subarray(start, start + font.readUInt16BE(record + 8));
    const at = name.indexOf(utf16('Pretendard'));
    if (at >= 0) utf16('RouteAlarm').copy(name, at);
  }
}

async function writeSubsets(source: string): Promise<void> {
  const letters = LETTER_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) => first + offset),
  );
  for (const file of ['Pretendard-Medium.ttf', 'Pretendard-Bold.ttf']) {
    const font = await readFile(join(source, 'dist/public/static/alternative', file));
    dropReservedName(font);
    const subset = await subsetFont(font, String.fromCodePoint(...letters) + PUNCTUATION, {
      keepFeatures: LAYOUT_FEATURES,
      preserveNameIds: LICENCE_NAME_IDS,
      noHinting: true,
    });
    await writeFile(join(FONTS, file), subset);
  }
  await copyFile(join(source, 'dist/LICENSE.txt'), join(FONTS, 'OFL.txt'));
}

const [source] = process.argv.slice(2);
if (!source) throw new Error('Give the folder of the unpacked pretendard package.');
void writeSubsets(source);
