/** Matches the text of a row id: a positive integer that fits PostgreSQL's bigint. */
export const NUMERIC_ID = /^[1-9]\d{0,17}$/;

export function sumNumbers(numbers) {
  return numbers.reduce((total, number) => total + number, 0);
}
