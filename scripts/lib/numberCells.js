import { numberMeanings } from '../../utils/numberMeanings.js';

// Nearly every cell is of this form, which needs no weighing.
const PLAIN = /^-?\d{1,15}(?:\.\d+)?$/;
const NO_VALUE = /^(|-|–|#?n\/?a|nan|null|none)$/i;

/**
 * A reader for the number cells of one file. "1,008" can be read two ways, so it follows the decimal
 * mark that the file's other cells prove, or else `usualMark`; without either it is refused.
 */
export function numberReader(texts, usualMark) {
  const marksOf = (text) => numberMeanings(text).map(({ mark }) => mark);
  const provenMarks = ['.', ','].filter((mark) =>
    texts.some((text) => text.includes(mark) && marksOf(text).join() === mark),
  );
  const fileMark = provenMarks.length > 1 ? undefined : (provenMarks[0] ?? usualMark);

  return (text) => {
    if (fileMark === '.' && PLAIN.test(text)) return Number(text);
    if (NO_VALUE.test(text)) return null;
    const meanings = numberMeanings(text);
    if (!meanings.length) throw new Error('is not a number');
    const [{ value }, { value: otherValue } = meanings[0]] = meanings;
    const inFileMark = meanings.find(({ mark }) => mark === fileMark);
    if (inFileMark || value === otherValue) return inFileMark?.value ?? value;
    throw new Error(
      `could be ${value} or ${otherValue}; use one decimal mark and no thousands separator`,
    );
  };
}
