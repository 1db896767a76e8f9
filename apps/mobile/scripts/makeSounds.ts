// Writes the reminder sounds: npx tsx scripts/makeSounds.ts
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { WaveFile } from 'wavefile';
import { renderChime, SAMPLE_RATE } from '../src/services/notifications/chimes';
import { soundFile, SOUNDS } from '../src/services/notifications/sounds';

const PEAK = 32_000;

for (const sound of SOUNDS) {
  // 16-bit linear PCM is a format that both iOS and Android document for notifications.
  const wave = new WaveFile();
  const samples = Int16Array.from(renderChime(sound), (level) => Math.round(level * PEAK));
  wave.fromScratch(1, SAMPLE_RATE, '16', samples);
  writeFileSync(join(__dirname, '../assets/sounds', soundFile(sound)), wave.toBuffer());
}
