// Synthesises the tone that confirms a waypoint advance: two rising notes, as 16-bit mono PCM.
import { writeFileSync } from 'node:fs';
import { resolveProjectPath } from './project';

const OUTPUT_PATH = 'src/assets/sounds/advance.wav';
const SAMPLE_RATE_HZ = 44_100;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 0.95 * 0x7fff;
/** A linear ramp at each end of a note prevents a click. */
const RAMP_DURATION_S = 0.012;

/** Phone speakers are loudest, and hearing is most sensitive, between 1.5 and 4 kHz. */
const NOTES = [
  { frequencyHz: 1760, durationS: 0.16 },
  { frequencyHz: 2637, durationS: 0.3 },
];

function synthesizeNote({ frequencyHz, durationS }: (typeof NOTES)[number]): number[] {
  return Array.from({ length: Math.round(durationS * SAMPLE_RATE_HZ) }, (_, index) => {
    const timeS = index / SAMPLE_RATE_HZ;
    const gain = Math.min(1, timeS / RAMP_DURATION_S, (durationS - timeS) / RAMP_DURATION_S);
    return Math.round(PEAK_AMPLITUDE * gain * Math.sin(2 * Math.PI * frequencyHz * timeS));
  });
}

function encodeWave(samples: number[]): Buffer {
  const headerByteCount = 44;
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const wave = Buffer.alloc(headerByteCount + dataByteCount);
  wave.write('RIFF', 0);
  wave.writeUInt32LE(wave.length - 8, 4);
  wave.write('WAVEfmt ', 8);
  wave.writeUInt32LE(16, 16); // Size of the format chunk
  wave.writeUInt16LE(1, 20); // PCM
  wave.writeUInt16LE(1, 22); // Channel count
  wave.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wave.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wave.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wave.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wave.write('data', 36);
  wave.writeUInt32LE(dataByteCount, 40);
  samples.forEach((sample, index) =>
    wave.writeInt16LE(sample, headerByteCount + index * BYTES_PER_SAMPLE),
  );
  return wave;
}

writeFileSync(resolveProjectPath(OUTPUT_PATH), encodeWave(NOTES.flatMap(synthesizeNote)));
console.log(`Wrote ${OUTPUT_PATH}`);
