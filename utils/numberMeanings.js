// Thousands may be grouped by the other mark, a space or an apostrophe.
const FORMATS = ['.,', ',.'].map(([mark, otherMark]) => ({
  mark,
  pattern: new RegExp(
    `^([-+]?) ?(?=[${mark}]?\\d)(\\d*|[1-9]\\d{0,2}(?:[${otherMark}\\s'’]\\d{3})+)(?:[${mark}](\\d*))?(e[-+]?\\d+)?$`,
    'i',
  ),
}));

/**
 * What a number as people write it means with each decimal mark that fits, the point first:
 * "1,620" gives `[{ format: '.', value: 1620 }, { format: ',', value: 1.62 }]`.
 */
export function numberMeanings(text) {
  const plain = text.normalize('NFKC').replace(/[−–—]/g, '-');
  return FORMATS.flatMap(({ mark, pattern }) => {
    const [fits, sign, whole, fraction = '', exponent = ''] = pattern.exec(plain) ?? [];
    const value = fits && Number(`${sign}${whole.replace(/\D/g, '')}.${fraction}${exponent}`);
    return Number.isFinite(value) ? { format: mark, value } : [];
  });
}
