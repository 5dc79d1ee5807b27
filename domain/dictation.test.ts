import { gradeDictation } from './dictation';

function gradeBothWays(firstText: string, secondText: string) {
  return [
    gradeDictation(firstText, secondText).isCorrect,
    gradeDictation(secondText, firstText).isCorrect,
  ];
}

/** Writes a missing word as `[+word]` and a wrong word as `[-word]`. */
function formatDiff(expectedText: string, typedText: string) {
  return gradeDictation(expectedText, typedText)
    .diff.map(
      ({ kind, text }) => ({ correct: text, missing: `[+${text}]`, wrong: `[-${text}]` })[kind],
    )
    .join(' ');
}

const EQUIVALENT_TEXTS = {
  'case and punctuation': [
    ['Hello, Anna!', 'hello anna'],
    ['“Well… yes — maybe.”', 'WELL YES MAYBE'],
    ['OK, Mr. Kim.', 'okay mister kim'],
    ['Room 12', 'Ｒｏｏｍ　１２'],
  ],
  spacing: [
    ['See you later.', '  see   you\nlater '],
    ['See you later.', 'seeyoulater'],
    ['Yes, I do.', 'yes,i do'],
    ["seven o'clock", 'seven o clock'],
    ['cannot', 'can not'],
  ],
  'hyphens and accents': [
    ['a well-known café', 'a well known cafe'],
    ['Wi-Fi', 'wifi'],
    ['résumé', 're\u0301sume\u0301'],
  ],
  apostrophes: [
    ["don't", 'dont'],
    ["don't", 'don’t'],
    ["don't", 'don`t'],
    ["don't", 'don´t'],
    ["don't", "don ' t"],
    ["I'm", 'Im'],
    ["Anna's bag", 'annas bag'],
  ],
  contractions: [
    ["I'm late", 'I am late'],
    ["he's", 'he is'],
    ["he's", 'he has'],
    ["she'd", 'she would'],
    ["she'd", 'she had'],
    ["we're", 'we are'],
    ["I'll", 'I will'],
    ["won't", 'will not'],
    ["can't", 'can not'],
    ["can't", 'cannot'],
    ["let's", 'let us'],
    ["should've", 'should have'],
    ["it isn't", "it's not"],
  ],
  cardinals: [
    ['0', 'zero'],
    ['21', 'twenty-one'],
    ['100', 'a hundred'],
    ['150', 'one hundred and fifty'],
    ['1,500', '1500'],
    ['1,500', 'fifteen hundred'],
    ['1,500', 'one thousand five hundred'],
    ['1 million', 'a million'],
    ['2.5 million', 'two point five million'],
    ['3.5', 'three point five'],
    ['1998', 'nineteen ninety-eight'],
    ['room 305', 'room three oh five'],
    ['555-0123', 'five five five, zero one two three'],
    ['the 80s', 'the eighties'],
    ['a 10-minute walk', 'a ten minute walk'],
  ],
  ordinals: [
    ['21st', 'twenty-first'],
    ['2nd', 'second'],
    ['12th', 'twelfth'],
    ['May 5', 'May fifth'],
  ],
  'clock times': [
    ['7pm', 'seven p.m.'],
    ['7:30 p.m.', 'seven thirty PM'],
    ['7:30 p.m.', '7.30pm'],
    ['7:05', 'seven oh five'],
    ['7:00', "seven o'clock"],
    ['7 o clock', "seven o'clock"],
    ['7:30', 'half past seven'],
    ['12:45', 'a quarter to one'],
  ],
  prices: [
    ['$4.50', 'four fifty'],
    ['$4.50', 'four dollars and fifty cents'],
    ['$1', 'a dollar'],
    ['$100', 'a hundred dollars'],
    ['$0.99', 'ninety-nine cents'],
    ['$5.00', '5 dollars'],
    ['a $20 bill', 'a twenty-dollar bill'],
    ['$1.5 million', 'one point five million dollars'],
    ['$1 million', 'a million dollars'],
    ['₩5,000', 'five thousand won'],
  ],
  percentages: [
    ['50%', 'fifty percent'],
    ['50 %', 'fifty per cent'],
    ['2.5%', 'two point five percent'],
  ],
};

describe.each(Object.entries(EQUIVALENT_TEXTS))('%s', (_category, textPairs) => {
  test.each(textPairs)('accepts %j and %j for each other', (firstText, secondText) => {
    expect(gradeBothWays(firstText, secondText)).toEqual([true, true]);
  });
});

test.each([
  ['Im', 'I am'],
  ['dont', 'do not'],
  ["don ' t", 'do not'],
  ["we ' re", 'we are'],
  ['were', "we're"],
  ["I'llgo", "I'll go"],
  ['5$', 'five dollars'],
  ['$ 4.50', 'four dollars and fifty cents'],
  ['$5 dollars', 'five dollars'],
  ['$20', 'twenty'],
])('accepts typed %j for expected %j', (typedText, expectedText) => {
  expect(gradeDictation(expectedText, typedText).isCorrect).toBe(true);
});

test.each([
  ['were', 'we are'],
  ['well', 'we will'],
  ['ill', 'I will'],
  ['shed', 'she would'],
  ['he is', 'he has'],
  ["he's", 'he was'],
  ["Anna's bag", 'Anna is bag'],
  ['their', "they're"],
  ['I walk', 'I walked'],
  ['a ticket', 'the ticket'],
  ['ticket', 'tickets'],
  ['I can', "I can't"],
  ['I do', 'I do not'],
  ['you are', 'are you'],
  ['15', 'fifty'],
  ['2', 'to'],
  ['1', 'a'],
  ['21', 'twenty-first'],
  ['3.5', '35'],
  ['1,500', '15,000'],
  ['7am', '7pm'],
  ['7:30', '7:13'],
  ['$4.50', '$4.15'],
  ['$20', '€20'],
  ['50%', '50'],
])('rejects %j and %j for each other', (firstText, secondText) => {
  expect(gradeBothWays(firstText, secondText)).toEqual([false, false]);
});

test.each([
  ["we're", 'were'],
  ['it is', 'its'],
  ['twenty', '$20'],
  ['', 'Hello.'],
  [' ?! ', 'Hello.'],
  ['안녕하세요', 'Hello.'],
  ['hello ㅋㅋ', 'Hello.'],
])('rejects typed %j for expected %j', (typedText, expectedText) => {
  expect(gradeDictation(expectedText, typedText).isCorrect).toBe(false);
});

test.each(['x', '9', '1 ', "he's ", '$1.11 ', '111,', "'", 'ㅁ ', '$'])(
  'rejects 400 characters of %j',
  (fragment) => {
    expect(
      gradeDictation("He's paid $1.11 for 1 of 111.", ''.padEnd(400, fragment)).isCorrect,
    ).toBe(false);
  },
);

test('terminates when the readings have exponentially many combinations', () => {
  const prefix = "he's ".repeat(79);

  expect(gradeDictation(`${prefix}here`, `${prefix}gone`).correctWordCount).toBe(79);
});

describe('word diff', () => {
  test.each([
    ['an omitted word', 'Could I get a coffee?', 'could get a coffee', 'Could [+I] get a coffee?'],
    [
      'an omitted part of a full form',
      "Here it is. It's tea.",
      'here is its tea',
      "Here [+it] is. It's tea.",
    ],
    ['an extra word', 'I like tea.', 'i like the tea', 'I like [-the] tea.'],
    ['a replaced word', 'I walked home.', 'i walk home', 'I [-walk] [+walked] home.'],
    ['the error beside a full form', "I'm very late.", 'i am late', "I'm [+very] late."],
    ['the error beside a contraction', 'I am very late.', 'im late', 'I am [+very] late.'],
    ['the error beside a price', 'Just four fifty now.', '$4.50 now', '[+Just] four fifty now.'],
    ['the error beside joined words', 'See you at noon.', 'seeyou noon', 'See you [+at] noon.'],
    [
      'the error beside a respaced time',
      'Come at 7:30 p.m.',
      'go at 7 30pm',
      '[-go] [+Come] at 7:30 p.m.',
    ],
    [
      'the error in a sentence with both forms',
      "I am sure I'm late.",
      'i am sure i am',
      "I am sure I'm [+late.]",
    ],
  ])('marks only %s', (_description, expectedText, typedText, expectedDiff) => {
    expect(formatDiff(expectedText, typedText)).toBe(expectedDiff);
  });

  test('marks every word missing for empty text', () => {
    expect(formatDiff('Thank you.', '')).toBe('[+Thank] [+you.]');
  });

  test('counts correct and expected words', () => {
    expect(gradeDictation('Could I get a coffee?', 'can i get coffee')).toMatchObject({
      correctWordCount: 3,
      expectedWordCount: 5,
    });
  });
});
