export const MAX_SOURCE_FILE_BYTES = 2 * 1024 * 1024;
export const MAX_RECORDING_BYTES = 32 * 1024 * 1024;
export const MAX_NOTE_COUNT = 3;
export const MAX_ID_LENGTH = 40;

/**
 * Lengths as serialized in JSON. With every field at its limit, the records of one dialogue stay
 * under 170,000 characters, which is the most that the app stores for a dialogue.
 */
export const MAX_TEXT_LENGTHS = {
  topic: 40,
  title: 100,
  speaker: 30,
  english: 250,
  korean: 250,
  phrase: 100,
  meaning: 100,
  explanation: 300,
} as const;
