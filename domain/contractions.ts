const PRONOUNS = ['i', 'you', 'he', 'she', 'it', 'we', 'they'];
const QUESTION_WORDS = ['who', 'what', 'where', 'when', 'why', 'how'];
const MODALS = ['could', 'should', 'would', 'might', 'must'];
const AUXILIARIES = ['do', 'does', 'did', 'is', 'are', 'was', 'were', 'have', 'has', 'had', 'need'];

type Entry = [contraction: string, fullForms: string[]];

function createEntries(stems: string[], suffix: string, fullWords: string[]): Entry[] {
  return stems.map((stem) => [stem + suffix, fullWords.map((word) => `${stem} ${word}`)]);
}

/** The closed table of contractions that dictation accepts for their full forms. */
export const CONTRACTIONS = new Map<string, string[]>([
  ...createEntries(['you', 'we', 'they', 'there', 'who', 'what', 'how'], "'re", ['are']),
  ...createEntries(['he', 'she', 'it', 'that', 'there', ...QUESTION_WORDS], "'s", ['is', 'has']),
  ...createEntries(
    [
      'everyone',
      'everybody',
      'everything',
      'someone',
      'somebody',
      'something',
      'nobody',
      'nothing',
      'one',
    ],
    "'s",
    ['is', 'has'],
  ),
  ...createEntries(['i', 'you', 'we', 'they', 'who', ...MODALS], "'ve", ['have']),
  ...createEntries([...PRONOUNS, 'that', 'this', 'there', 'who', 'what'], "'ll", ['will']),
  ...createEntries([...PRONOUNS, 'that', 'there'], "'d", ['would', 'had']),
  ...createEntries(QUESTION_WORDS, "'d", ['did', 'would', 'had']),
  ...createEntries([...AUXILIARIES, ...MODALS], "n't", ['not']),
  ["i'm", ['i am']],
  ["here's", ['here is']],
  ["let's", ['let us']],
  ["can't", ['can not']],
  ["won't", ['will not']],
]);

/** Contractions that spell a different-sounding word without their apostrophe: we're, were. */
export const AMBIGUOUS_CONTRACTIONS = new Set([
  "we're",
  "we'll",
  "we'd",
  "i'll",
  "i'd",
  "he'll",
  "she'll",
  "she'd",
]);
