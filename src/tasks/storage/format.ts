/** Raise it only for a change that an earlier release would misread. */
export const FORMAT = 1;

/** In UTF-16 units. Android stores a value over 2 MB, then cannot read it. */
export const MAX_VALUE_LENGTH = 256_000;

export type Fields = Record<string, unknown>;

export const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Null unless the text is a JSON object. */
export function parseFields(text: string): Fields | null {
  try {
    const parsed: unknown = JSON.parse(text);
    return isFields(parsed) ? parsed : null;
  } catch {
    return null;
  }
}

export const isNewer = ({format}: Fields) =>
  typeof format === 'number' && format > FORMAT;
