// A voice command for tests: node standInVoice.js OUTPUT_PATH STATE_DIRECTORY
// Writes a tone of 50 ms per input character and appends the input to STATE_DIRECTORY/voice.log.
// Input containing "Fail" exits with 3. Input containing "Block" waits while
// STATE_DIRECTORY/voice.lock exists.
const { Buffer } = require('node:buffer');
const { appendFileSync, existsSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { text: readText } = require('node:stream/consumers');
const { setTimeout } = require('node:timers/promises');

const SAMPLE_RATE_HZ = 8000;
const SAMPLES_PER_CHARACTER = 400;

/** Encodes the tone as Sun AU, whose header is simpler than WAV's. ffmpeg detects the format. */
function createTone(sampleCount) {
  const headerSize = 24;
  const pcm16Encoding = 3;
  const channelCount = 1;
  const audio = Buffer.alloc(headerSize + sampleCount * 2);
  audio.write('.snd');
  [headerSize, sampleCount * 2, pcm16Encoding, SAMPLE_RATE_HZ, channelCount].forEach(
    (value, index) => audio.writeUInt32BE(value, 4 + index * 4),
  );
  for (let index = 0; index < sampleCount; index += 1) {
    audio.writeInt16BE(Math.round(8000 * Math.sin(index / 3)), headerSize + index * 2);
  }
  return audio;
}

async function runVoice(outputPath, stateDirectory) {
  const text = (await readText(process.stdin)).trim();
  appendFileSync(path.join(stateDirectory, 'voice.log'), `${text}\n`);
  if (text.includes('Fail')) {
    console.error('voice failure');
    process.exit(3);
  }
  while (text.includes('Block') && existsSync(path.join(stateDirectory, 'voice.lock'))) {
    await setTimeout(20);
  }
  writeFileSync(outputPath, createTone(text.length * SAMPLES_PER_CHARACTER));
}

runVoice(...process.argv.slice(2));
