import {directionOf, type Language} from './languages';

export function numberFormats(language: Language, locale: string) {
  // Building a formatter costs far more than using one.
  const formatters = new Map<string, Intl.NumberFormat>();
  const percent = new Intl.NumberFormat(locale, {style: 'percent'});

  return {
    digits(value: number, decimals: number, wholeDigits = 1) {
      const shape = `${wholeDigits}.${decimals}`;
      const formatter =
        formatters.get(shape) ??
        new Intl.NumberFormat(locale, {
          minimumIntegerDigits: wholeDigits,
          minimumFractionDigits: decimals,
          maximumFractionDigits: decimals,
          useGrouping: false,
        });
      formatters.set(shape, formatter);
      return formatter.format(value);
    },
    percent: (share: number) => percent.format(share),
    /** Keeps signs, colons and ranges in order inside right-to-left text. */
    inOrder: (text: string) =>
      directionOf(language) === 'rtl' ? `\u2066${text}\u2069` : text,
  };
}
