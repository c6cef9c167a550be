// Writes src/assets/sounds. Run from the project root: npx tsx dev/assets/sounds.ts
import {Buffer} from 'node:buffer';
import {writeFileSync} from 'node:fs';

const RATE_HZ = 48000;
const PEAK = 0.98 * 0x7fff;

interface Beep {
  hz: number;
  ms: number;
  attackMs: number;
  releaseMs: number;
  /** Strength of the third harmonic, which squares the wave off and hardens it. */
  edge: number;
}

const frames = (ms: number) => Math.round((ms * RATE_HZ) / 1000);
const silence = (ms: number) => new Array<number>(frames(ms)).fill(0);

function beep({hz, ms, attackMs, releaseMs, edge}: Beep): number[] {
  const length = frames(ms);
  return Array.from({length}, (_, index) => {
    const phase = (2 * Math.PI * hz * (index + 1)) / RATE_HZ;
    const envelope = Math.min(
      1,
      (index + 1) / frames(attackMs),
      (length - index) / frames(releaseMs),
    );
    return envelope * (Math.sin(phase) + edge * Math.sin(3 * phase));
  });
}

// The Android module skips exactly this 44-byte header.
function wav(samples: number[]): Buffer {
  const file = Buffer.alloc(44 + samples.length * 2);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // mono
  file.writeUInt32LE(RATE_HZ, 24);
  file.writeUInt32LE(RATE_HZ * 2, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.write('data', 36);
  file.writeUInt32LE(samples.length * 2, 40);
  const gain = PEAK / Math.max(...samples.map(Math.abs));
  samples.forEach((sample, index) =>
    file.writeInt16LE(Math.round(sample * gain), 44 + index * 2),
  );
  return file;
}

// Phone speakers and ears are both at their best near 2 kHz.
const tone = beep({hz: 2000, ms: 60, attackMs: 0.1, releaseMs: 4, edge: 0.3});
const command = (hz: number, ms: number) =>
  beep({hz, ms, attackMs: 20, releaseMs: 70, edge: 0.08});

const sounds = {
  tone,
  recall: [...tone, ...silence(110), ...tone],
  marks: [
    ...command(587, 170),
    ...silence(60),
    ...command(587, 170),
    ...silence(60),
    ...command(587, 340),
  ],
  set: command(880, 400),
};

for (const [cue, samples] of Object.entries(sounds)) {
  writeFileSync(`src/assets/sounds/cue_${cue}.wav`, wav(samples));
}
