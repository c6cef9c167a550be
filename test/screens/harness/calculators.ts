import {pressButton, typeText} from './actions';

type Race = [distance: string, time: string];

export async function predictTime(shorter: Race, longer: Race, target: string) {
  await typeText('Shorter race', shorter[0]);
  await typeText('Time of the shorter race', shorter[1]);
  await typeText('Longer race', longer[0]);
  await typeText('Time of the longer race', longer[1]);
  await typeText('Target distance', target);
  await pressButton('Predict');
}

/** For each calculator, the least input that gives a result. */
export const enterValidInput = {
  'Hurdle Calculator': () => typeText('Target time', '48.00'),
  'Sprint Predictor': () =>
    predictTime(['60', '6.80'], ['100', '10.50'], '200'),
  'Wind & Altitude': () => typeText('Time', '10.00'),
  'Scoring Tables': () => typeText('Performance', '10.00'),
};

export type ToolTitle = keyof typeof enterValidInput;

export const TOOL_TITLES = Object.keys(enterValidInput) as ToolTitle[];
