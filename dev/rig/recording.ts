import Papa from 'papaparse';
import type {Sample} from '../../src/athletics/types';

const COLUMNS = ['ms_after_tone', 'x_g', 'y_g', 'z_g'] as const;

export function parseRecording(text: string): Sample[] {
  const {data} = Papa.parse<Record<(typeof COLUMNS)[number], number>>(text, {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: 'greedy',
  });
  const isReadable = data.every(row =>
    COLUMNS.every(column => Number.isFinite(row[column])),
  );
  if (data.length < 2 || !isReadable) {
    throw new Error(`Every row needs a number under ${COLUMNS.join(', ')}.`);
  }
  return data.map(row => ({
    at: row.ms_after_tone,
    x: row.x_g,
    y: row.y_g,
    z: row.z_g,
  }));
}
