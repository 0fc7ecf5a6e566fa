/**
 * Synthesizes the WAV files in assets/sounds. The output is deterministic.
 * Run `npx tsx scripts/generateSounds.ts` from apps/mobile and commit the result.
 */
import { writeFileSync } from "node:fs";
import path from "node:path";
import { WaveFile } from "wavefile";

/** One sine component of a timbre. Its amplitude falls by a factor of e every `decaySeconds`. */
type SinePartial = { frequencyRatio: number; amplitude: number; decaySeconds: number };

type Sound = {
  timbre: SinePartial[];
  notes: (keyof typeof NOTE_FREQUENCIES_HZ)[];
  noteIntervalSeconds: number;
  durationSeconds: number;
  peakDbfs: number;
};

const OUTPUT_DIRECTORY = path.join(__dirname, "../assets/sounds");
const SAMPLE_RATE_HZ = 22_050;
const FULL_SCALE = 2 ** 15;
const ATTACK_SECONDS = 0.008;
const FADE_OUT_FRACTION = 0.35;

/** C major pentatonic, so that sounds that overlap stay consonant. */
const NOTE_FREQUENCIES_HZ = { G4: 392, A4: 440, C5: 523.25, E5: 659.26, G5: 783.99, A5: 880, C6: 1046.5, E6: 1318.51 };

/** A marimba bar is tuned so that its overtones are 4 and 10 times the fundamental. */
const MARIMBA: SinePartial[] = [
  { frequencyRatio: 1, amplitude: 1, decaySeconds: 0.11 },
  { frequencyRatio: 4, amplitude: 0.2, decaySeconds: 0.03 },
  { frequencyRatio: 10, amplitude: 0.03, decaySeconds: 0.01 },
];

/** A music-box tooth is a cantilever, whose second mode is 6.27 times the fundamental. The octave adds warmth. */
const MUSIC_BOX: SinePartial[] = [
  { frequencyRatio: 1, amplitude: 1, decaySeconds: 0.22 },
  { frequencyRatio: 2, amplitude: 0.16, decaySeconds: 0.12 },
  { frequencyRatio: 6.27, amplitude: 0.04, decaySeconds: 0.03 },
];

/** Keyed by file name. Android resource names allow only lowercase letters, digits and underscores. */
const SOUNDS: Record<string, Sound> = {
  tap: { timbre: MARIMBA, notes: ["C5"], noteIntervalSeconds: 0, durationSeconds: 0.12, peakDbfs: -20 },
  count: { timbre: MARIMBA, notes: ["G5"], noteIntervalSeconds: 0, durationSeconds: 0.3, peakDbfs: -17 },
  mood: { timbre: MARIMBA, notes: ["C5", "E5", "G5"], noteIntervalSeconds: 0.09, durationSeconds: 0.6, peakDbfs: -15 },
  sticker: {
    timbre: MUSIC_BOX,
    notes: ["G5", "A5", "C6", "E6"],
    noteIntervalSeconds: 0.07,
    durationSeconds: 0.8,
    peakDbfs: -15,
  },
  pack_unlocked: {
    timbre: MUSIC_BOX,
    notes: ["C5", "E5", "G5", "C6", "G5", "E6"],
    noteIntervalSeconds: 0.09,
    durationSeconds: 0.98,
    peakDbfs: -14,
  },
  // A rising whole tone sounds like a question; a falling interval would sound like a failure.
  try_again: { timbre: MARIMBA, notes: ["G4", "A4"], noteIntervalSeconds: 0.18, durationSeconds: 0.6, peakDbfs: -17 },
  reminder_chime: {
    timbre: MUSIC_BOX,
    notes: ["G5", "E5", "C6"],
    noteIntervalSeconds: 0.19,
    durationSeconds: 0.98,
    peakDbfs: -13,
  },
};

/** Returns a raised-cosine gain: 0 for `progress` <= 0 and 1 for `progress` >= 1. */
function getRampGain(progress: number): number {
  const clampedProgress = Math.min(Math.max(progress, 0), 1);
  return (1 - Math.cos(Math.PI * clampedProgress)) / 2;
}

function getNoteSample(timbre: SinePartial[], frequencyHz: number, elapsedSeconds: number): number {
  if (elapsedSeconds < 0) return 0;

  let sample = 0;
  for (const { frequencyRatio, amplitude, decaySeconds } of timbre) {
    const phase = 2 * Math.PI * frequencyHz * frequencyRatio * elapsedSeconds;
    sample += amplitude * Math.exp(-elapsedSeconds / decaySeconds) * Math.sin(phase);
  }
  return sample * getRampGain(elapsedSeconds / ATTACK_SECONDS);
}

function getSoundSample(sound: Sound, elapsedSeconds: number): number {
  const { timbre, notes, noteIntervalSeconds, durationSeconds } = sound;

  let sample = 0;
  for (const [noteIndex, note] of notes.entries()) {
    sample += getNoteSample(timbre, NOTE_FREQUENCIES_HZ[note], elapsedSeconds - noteIndex * noteIntervalSeconds);
  }
  return sample * getRampGain((durationSeconds - elapsedSeconds) / (durationSeconds * FADE_OUT_FRACTION));
}

/** Returns 16-bit samples, normalized to `sound.peakDbfs`. */
function renderSamples(sound: Sound): number[] {
  const sampleCount = Math.round(sound.durationSeconds * SAMPLE_RATE_HZ);
  const samples = Array.from({ length: sampleCount }, (_, index) => getSoundSample(sound, index / SAMPLE_RATE_HZ));
  const gain = (FULL_SCALE * 10 ** (sound.peakDbfs / 20)) / Math.max(...samples.map(Math.abs));
  return samples.map((sample) => Math.round(sample * gain));
}

for (const [fileName, sound] of Object.entries(SOUNDS)) {
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE_HZ, "16", renderSamples(sound));
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${fileName}.wav`), waveFile.toBuffer());
}
