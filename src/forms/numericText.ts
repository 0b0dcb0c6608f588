const DECIMAL_DIGIT = /\p{Nd}/u;
/** What the decimal pad and other keyboards offer instead of a dot, after NFKC normalization. */
const SEPARATORS = / ?[.,\u060C\u066B\u066C\u3001\u3002] ?/g;

/** Unicode encodes the digits of every script as consecutive runs from 0 to 9. */
function convertToAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let precedingDigitCount = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - precedingDigitCount - 1))) precedingDigitCount += 1;
  return String(precedingDigitCount % 10);
}

/** Returns typed or pasted `text` with ASCII digits and dots, and without invisible characters or outer spaces. */
export function normalizeNumericText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/\p{Nd}/gu, convertToAsciiDigit)
    .replace(/\s+/g, ' ')
    .replace(SEPARATORS, '.')
    .trim();
}
