import {type Language, languages} from './languages';

export function dateFormats(language: Language, locale: string) {
  const style = (options: Intl.DateTimeFormatOptions) => {
    // Built on first use: the first screen shows no date.
    let formatter: Intl.DateTimeFormat | undefined;
    return (date: Date) => {
      formatter ??= new Intl.DateTimeFormat(locale, {
        ...options,
        calendar: 'gregory',
      });
      return formatter.format(date);
    };
  };

  return {
    weekStartsOn: languages[language].weekStartsOn,
    date: style({day: 'numeric', month: 'long', year: 'numeric'}),
    shortDate: style({day: 'numeric', month: 'short'}),
    month: style({month: 'long', year: 'numeric'}),
    weekday: style({weekday: 'narrow'}),
    timeOfDay: style({hour: 'numeric', minute: '2-digit'}),
  };
}
