import type {Draw} from '../../../../bench/accuracy/syntheticStarts';
import {WIND_FIELD} from '../calculatorSteps';
import type {Action, Control} from './screenProbe';

const VALID_TEXT_PROBABILITY = 0.7;

const VALID_TEXTS_BY_FIELD: Record<string, string[]> = {
  Name: ['Ada', 'Zoë', '山田', 'ليلى'],
  Search: ['', 'a', '100', 'jump', 'throw', 'walk', 'athlon'],
  'Target time': ['44.00', '52,5', '1:15.00'],
  'Shorter race': ['60'],
  'Time of the shorter race': ['6.80', '6,9'],
  'Longer race': ['100'],
  'Time of the longer race': ['10.50', '10.9', '8.00'],
  'Target distance': ['30', '200', '600'],
  Time: ['10.00', '13,5', '21.40'],
  Altitude: ['', '1500', '3000'],
  [WIND_FIELD]: ['', '-10', '2.1', '+10.0'],
  Performance: ['10.23', '7.85', '1:45.20', '2:10:00', '8000'],
  Points: ['0', '1', '874', '1400'],
};

/** For unlisted fields, which includes every field in another language. */
const FALLBACK_VALID_TEXTS = [
  '6.2',
  '10.4',
  '14.6',
  '23',
  '37.5',
  '52.5',
  '100',
];

// prettier-ignore
const JUNK_TEXTS = [
  '', ' ', '0', '-0', '-1', '.', ',', ':', '1:', ':5', '1:75.00', '1:2:3:4',
  '10.123', '1.2.3', '1 000', '1e999', '0x10', '9'.repeat(400), '١٠٫٢٣', '１２',
  'abc', '=1+1', '<b>', '%s', '\\', '(', '$&', '__proto__', '\u200b', '🏃‍♀️',
];

/** Controls that leave a screen are chosen less often, to explore it first. */
const EXIT_CONTROL_NAMES = [
  'Back',
  'Menu',
  'Reaction Timer',
  'Hurdle Calculator',
  'Sprint Predictor',
  'Wind & Altitude',
  'Scoring Tables',
];
const WEIGHTS = {exit: 1, button: 10, slider: 10, select: 40, textField: 50};

const getWeight = ({kind, name}: Control) =>
  WEIGHTS[EXIT_CONTROL_NAMES.includes(name) ? 'exit' : kind];

function chooseItem<Item>(draw: Draw, items: readonly Item[]) {
  const item = items[Math.floor(draw(0, items.length))];
  if (item === undefined) {
    throw new RangeError('items is empty');
  }
  return item;
}

function chooseText(draw: Draw, fieldName: string) {
  const validTexts = VALID_TEXTS_BY_FIELD[fieldName] ?? FALLBACK_VALID_TEXTS;
  const isValid = draw(0, 1) < VALID_TEXT_PROBABILITY;
  return chooseItem(draw, isValid ? validTexts : JUNK_TEXTS);
}

export function chooseAction(
  draw: Draw,
  controls: readonly Control[],
): Action & Control {
  const weightedControls = controls.flatMap(control =>
    Array<Control>(getWeight(control)).fill(control),
  );
  const control = chooseItem(draw, weightedControls);
  return {
    ...control,
    controlIndex: controls.indexOf(control),
    text: control.kind === 'textField' ? chooseText(draw, control.name) : '',
    fraction: draw(0, 1),
  };
}
