import { toCardinal, toOrdinal } from 'n2words/en-US';

const MAX_CARDINAL_DIGIT_COUNT = 15;
const CURRENCY_NAMES: Record<string, string> = {
  $: 'dollar',
  '€': 'euro',
  '£': 'pound',
  '₩': 'won',
};

function combineReadings(firstReadings: string[], secondReadings: string[]): string[] {
  return firstReadings.flatMap((first) => secondReadings.map((second) => `${first} ${second}`));
}

/** "305" → "three zero five", "three oh five". */
function readDigits(digits: string): string[] {
  const reading = [...digits].map((digit) => toCardinal(Number(digit))).join(' ');
  return [reading, reading.replaceAll('zero', 'oh')];
}

/** Reads minutes, cents or the second half of a year: "05" → "oh five". */
function readDigitPair(digits: string): string {
  return `${digits.startsWith('0') ? 'oh ' : ''}${toCardinal(Number(digits))}`;
}

/** "one million" → "one million", "a million". */
function addArticleReadings(readings: string[]): string[] {
  return [...readings, ...readings.map((reading) => reading.replace(/^one +(?=\w)/, 'a '))];
}

/** "150" → "one hundred fifty", "a hundred and fifty" and so on. */
function readQuantity(digits: string): string[] {
  const readings = [{}, { and: true }, { hundredPairing: true }].map((options) =>
    toCardinal(Number(digits), options),
  );
  return addArticleReadings(readings);
}

/** Adds the readings of years, room numbers and phone numbers. */
function readInteger(digits: string): string[] {
  if (digits.startsWith('0')) return readDigits(digits);
  if (digits.length <= 2) return readQuantity(digits);
  const readings = [...readQuantity(digits), ...readDigits(digits)];
  if (digits.length > 4 || digits.endsWith('00')) return readings;
  return [
    ...readings,
    `${toCardinal(Number(digits.slice(0, -2)))} ${readDigitPair(digits.slice(-2))}`,
  ];
}

function readDecimal(wholeDigits: string, fractionDigits: string): string[] {
  const wholeReadings = wholeDigits === '0' ? ['zero', ''] : readQuantity(wholeDigits);
  return combineReadings(combineReadings(wholeReadings, ['point']), readDigits(fractionDigits));
}

/** "12.50" without its unit: "twelve fifty". */
function readShortPrice(wholeDigits: string, centDigits: string): string[] {
  if (centDigits.length !== 2) return [];
  return combineReadings(readQuantity(wholeDigits), [readDigitPair(centDigits)]);
}

function readClockTime(hourDigits: string, minuteDigits: string): string[] {
  const hour = toCardinal(Number(hourDigits));
  if (minuteDigits === '00') return [hour, `${hour} o'clock`];
  const nextHour = toCardinal((Number(hourDigits) % 12) + 1);
  const idioms: Record<string, string[]> = {
    15: [`quarter past ${hour}`, `a quarter past ${hour}`],
    30: [`half past ${hour}`],
    45: [`quarter to ${nextHour}`, `a quarter to ${nextHour}`],
  };
  return [`${hour} ${readDigitPair(minuteDigits)}`, ...(idioms[minuteDigits] ?? [])];
}

/** Reads an amount with an optional `scale`: "1.5 million", "a million". */
function readAmount(wholeDigits: string, fractionDigits: string, scale: string): string[] {
  if (Number(fractionDigits) > 0) {
    return combineReadings(readDecimal(wholeDigits, fractionDigits), [scale]);
  }
  const readings = combineReadings(readInteger(wholeDigits), [scale]);
  return wholeDigits === '1' ? addArticleReadings(readings) : readings;
}

function readPrice(
  units: string[],
  wholeDigits: string,
  centDigits: string,
  scale: string,
): string[] {
  if (scale || Number(centDigits) === 0) {
    const readings = combineReadings(readAmount(wholeDigits, centDigits, scale), units);
    return wholeDigits === '1' && !scale ? addArticleReadings(readings) : readings;
  }
  const paddedCentDigits = centDigits.padEnd(2, '0');
  const cents = combineReadings(readQuantity(paddedCentDigits), ['cents', 'cent', '']);
  if (Number(wholeDigits) === 0) return cents;
  const amounts = combineReadings(
    wholeDigits === '1' ? ['one', 'a'] : readQuantity(wholeDigits),
    units,
  );
  return [
    ...combineReadings(combineReadings(amounts, ['and', '']), cents),
    ...readShortPrice(wholeDigits, paddedCentDigits),
  ];
}

/** Matches one numeral in lowercase text: `21`, `1,500`, `3rd`, `80s`, `7:30`, `$1.5 million`. */
export const NUMERAL_PATTERN =
  /[$€£₩]?\d+(?:,\d{3}(?!\d))*(?:\.\d+|:\d\d)?(?:(?:st|nd|rd|th|'?s)\b| ?(?:thousand|[mb]illion)\b)?/;

interface NumeralContext {
  /** Adds the ordinal reading: "May 5" → "May fifth". */
  isDayOfMonth: boolean;
  /** Adds the reading without the currency's name: "$20" → "twenty". */
  isCurrencyOptional: boolean;
}

/** Lists the ways to say a match of `NUMERAL_PATTERN`. */
export function listNumberReadings(
  numeral: string,
  { isDayOfMonth, isCurrencyOptional }: NumeralContext,
): string[] {
  const [wholeDigits = '', fractionDigits = ''] = numeral.replaceAll(',', '').match(/\d+/g) ?? [];
  const suffix = numeral.match(/[a-z]+$/)?.[0] ?? '';
  const currencyName = CURRENCY_NAMES[numeral.charAt(0)];

  if ((wholeDigits + fractionDigits).length > MAX_CARDINAL_DIGIT_COUNT) {
    return readDigits(wholeDigits + fractionDigits);
  }
  if (currencyName) {
    // The name is singular in "a $20 bill".
    const units = [currencyName, `${currencyName}s`, ...(isCurrencyOptional ? [''] : [])];
    return readPrice(units, wholeDigits, fractionDigits, suffix);
  }
  if (numeral.includes(':')) return readClockTime(wholeDigits, fractionDigits);
  if (fractionDigits) {
    return combineReadings(
      [...readDecimal(wholeDigits, fractionDigits), ...readShortPrice(wholeDigits, fractionDigits)],
      [suffix],
    );
  }
  const cardinals = readInteger(wholeDigits);
  const ordinals = Number(wholeDigits) > 0 ? [toOrdinal(Number(wholeDigits))] : cardinals;
  if (['st', 'nd', 'rd', 'th'].includes(suffix)) return ordinals;
  if (suffix === 's') return cardinals.map((reading) => `${reading.replace(/y$/, 'ie')}s`);
  return [...readAmount(wholeDigits, '', suffix), ...(isDayOfMonth ? ordinals : [])];
}
