// Thousands may be grouped by the other mark, a space or an apostrophe.
const pattern = (mark, otherMark) =>
  new RegExp(
    `^[-+]?(?=[${mark}]?\\d)(\\d*|[1-9]\\d{0,2}([${otherMark}\\s'’]\\d{3})+)([${mark}]\\d*)?(e[-+]?\\d+)?$`,
    'i',
  );
const PATTERNS = { '.': pattern('.', ','), ',': pattern(',', '.') };
const GROUPING = { '.': /[,\s'’]/g, ',': /[.\s'’]/g };
const MARKS = Object.keys(PATTERNS);

const PLAIN = /^-?\d{1,15}(?:\.\d+)?$/;
const NO_VALUE = /^(|-|–|#?n\/?a|nan|null|none)$/i;

const marksFitting = (text) => MARKS.filter((mark) => PATTERNS[mark].test(text));
const valueWith = (mark, text) => Number(text.replace(GROUPING[mark], '').replace(',', '.'));

/**
 * A reader for the number cells of one file. "1,008" can be read two ways, so it follows the decimal
 * mark that the file's other cells prove, or else `usualMark`; without either it is refused.
 */
export function numberReader(columns, usualMark) {
  const isProven = (mark) =>
    columns.some((texts) =>
      texts.some((text) => text.includes(mark) && marksFitting(text).join() === mark),
    );
  const provenMarks = MARKS.filter(isProven);
  const fileMark = provenMarks.length > 1 ? undefined : (provenMarks[0] ?? usualMark);

  return (cell) => {
    if (fileMark === '.' && PLAIN.test(cell)) return Number(cell);
    if (NO_VALUE.test(cell)) return null;
    const text = cell.replace('−', '-');
    const marks = PATTERNS[fileMark]?.test(text) ? [fileMark] : marksFitting(text);
    const [value, otherValue = value] = marks.map((mark) => valueWith(mark, text));
    if (!Number.isFinite(value)) throw new Error('is not a number');
    if (value !== otherValue) {
      throw new Error(
        `could be ${value} or ${otherValue}; use one decimal mark and no thousands separator`,
      );
    }
    return value;
  };
}
