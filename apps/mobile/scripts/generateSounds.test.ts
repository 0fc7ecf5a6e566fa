import { readFileSync } from "node:fs";
import path from "node:path";
import { describe, expect, it } from "vitest";
import { WaveFile } from "wavefile";

const FILE_NAMES = [
  "tap.wav",
  "count.wav",
  "mood.wav",
  "sticker.wav",
  "pack_unlocked.wav",
  "try_again.wav",
  "reminder_chime.wav",
];

function measurePeakDbfs(samples: Float64Array) {
  return 20 * Math.log10(Math.max(...samples.map(Math.abs)) / 2 ** 15);
}

function measureRmsDbfs(samples: Float64Array) {
  return 20 * Math.log10(Math.hypot(...samples) / Math.sqrt(samples.length) / 2 ** 15);
}

describe.each(FILE_NAMES)("%s", (fileName) => {
  const waveFile = new WaveFile(readFileSync(path.join(__dirname, "../assets/sounds", fileName)));
  const samples = waveFile.getSamples();
  const { sampleRate } = waveFile.fmt as { sampleRate: number };
  const samplesPerMillisecond = Math.round(sampleRate / 1000);

  it("is 16-bit mono PCM", () => {
    expect(waveFile.fmt).toMatchObject({ audioFormat: 1, bitsPerSample: 16, numChannels: 1 });
  });

  it("lasts at most 1 s", () => {
    expect(samples.length / sampleRate).toBeLessThanOrEqual(1);
  });

  it("peaks at or below -12 dBFS", () => {
    expect(measurePeakDbfs(samples)).toBeLessThanOrEqual(-12);
  });

  it("is audible, with an RMS level above -32 dBFS", () => {
    expect(measureRmsDbfs(samples)).toBeGreaterThan(-32);
  });

  it("fades in, staying below -40 dBFS for the first 1 ms", () => {
    expect(measurePeakDbfs(samples.slice(0, samplesPerMillisecond))).toBeLessThan(-40);
  });

  it("fades out, staying below -55 dBFS for the last 5 ms", () => {
    expect(measurePeakDbfs(samples.slice(-5 * samplesPerMillisecond))).toBeLessThan(-55);
  });
});
