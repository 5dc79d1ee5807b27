import { InvalidArgumentError } from 'commander';

/** Returns a commander argument parser. Commander adds the option name and value to its error. */
export function createIntegerParser(minimum: number, maximum: number): (text: string) => number {
  return (text) => {
    const value = Number(text);
    if (!/^\d+$/.test(text) || value < minimum || value > maximum) {
      throw new InvalidArgumentError(`Expected an integer between ${minimum} and ${maximum}.`);
    }
    return value;
  };
}

export const parsePort = createIntegerParser(0, 65_535);
