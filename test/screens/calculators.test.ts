import {screen} from '@testing-library/react-native';
import {
  AMARA,
  blurField,
  enterValidInput,
  getButton,
  getField,
  getRecordRows,
  getScreenTitle,
  getTexts,
  getTextsByRole,
  KOFI,
  openScreen,
  predictTime,
  pressButton,
  pressByRole,
  queryFigure,
  readStoredRecords,
  renderApp,
  selectOption,
  selectPickerItem,
  TOOL_TITLES,
  type ToolTitle,
  typeText,
} from './harness';

async function openTool(title: ToolTitle, athlete = KOFI) {
  const app = await renderApp({
    athletes: [AMARA, KOFI],
    preferences: {athleteId: athlete.id},
  });
  await pressByRole('tab', title);
  return app;
}

const getErrors = () => getTextsByRole('alert').flat();
const getSaveButton = () => getButton(/^Save( plan)?$/);
const getRadio = (name: string) => screen.getByRole('radio', {name});

/** Types `text` into a field, leaves it, and returns the inline errors. */
async function validateInput(label: string, text: string) {
  await typeText(label, text);
  await blurField(label);
  return getErrors();
}

test.each(TOOL_TITLES)(
  '%s: a saved record opens with the same result',
  async title => {
    const getResult = () => [queryFigure(), ...getTextsByRole('row')];
    await openTool(title);
    await enterValidInput[title]();
    const result = getResult();
    expect(result).not.toEqual([null]);

    await pressButton(/^Save( plan)?$/);
    await openScreen('History');
    await pressButton(/^Kofi · /);
    expect(getScreenTitle()).toBe(title);
    expect(getResult()).toEqual(result);
  },
);

test.each<ToolTitle>([
  'Hurdle Calculator',
  'Wind & Altitude',
  'Scoring Tables',
])('%s takes its sex from the selected athlete', async title => {
  await openTool(title, AMARA);
  expect(getRadio('Women')).toBeChecked();
  await selectOption('Athlete', 'Kofi');
  expect(getRadio('Men')).toBeChecked();
});

describe('Hurdle Calculator', () => {
  const TARGET = 'Target time';
  const getFinishTime = () => getTextsByRole('row').at(-1)?.at(-1);

  test('shows ten hurdles and a run-in that add up to the target', async () => {
    await openTool('Hurdle Calculator');
    await typeText(TARGET, '48.00');
    const rows = getTextsByRole('row');
    expect(rows).toHaveLength(11);
    expect([rows[0], rows[9], rows[10]]).toEqual([
      ['1', '45 m', '5.76', '5.76'],
      ['10', '360 m', '4.59', '42.72'],
      ['Run-in', '400 m', '5.28', '48.00'],
    ]);
  });

  test('each inline error names its cause', async () => {
    await openTool('Hurdle Calculator');
    const rangeError = 'Enter a value from 44.00 to 75.00 s.';
    for (const [text, message] of [
      ['43.99', rangeError],
      ['48.123', 'Use at most 2 decimals.'],
      ['1:75.00', 'Minutes and seconds after a colon must be under 60.'],
      ['5e1', `That is not a number. ${rangeError}`],
    ] as const) {
      expect(await validateInput(TARGET, text)).toEqual([message]);
    }
  });

  test('an unfinished time shows no error until the field is left', async () => {
    await openTool('Hurdle Calculator');
    await typeText(TARGET, '4');
    expect(getErrors()).toEqual([]);
    await blurField(TARGET);
    expect(getErrors()).toHaveLength(1);
  });

  test('accepts a comma, stray spaces and Arabic-Indic digits', async () => {
    await openTool('Hurdle Calculator');
    for (const [text, expectedTime] of [
      ['48,5', '48.50'],
      [' 49.25 ', '49.25'],
      ['٥٠٫٢٣', '50.23'],
    ] as const) {
      await typeText(TARGET, text);
      expect(getFinishTime()).toBe(expectedTime);
    }
  });

  test('the colon key enters minutes', async () => {
    await openTool('Hurdle Calculator');
    await typeText(TARGET, '1');
    await pressButton('Type a colon');
    await typeText(TARGET, `${getField(TARGET).props.value}02.50`);
    expect(getFinishTime()).toBe('62.50');
  });

  test('invalid input removes the plan and disables Save', async () => {
    await openTool('Hurdle Calculator');
    await typeText(TARGET, '48.00');
    await typeText(TARGET, '48.001');
    expect(getTextsByRole('row')).toEqual([]);
    expect(getSaveButton()).toBeDisabled();
  });

  test('a saved plan can be saved again only after it changes', async () => {
    const app = await openTool('Hurdle Calculator');
    await typeText(TARGET, '48.00');
    await pressButton('Save plan');
    expect(getButton('Saved')).toBeDisabled();
    await typeText(TARGET, '49.00');
    await pressButton('Save plan');
    expect(await readStoredRecords(app)).toHaveLength(2);
  });

  describe('run comparison', () => {
    async function enterRun() {
      const app = await openTool('Hurdle Calculator');
      await typeText(TARGET, '48.00');
      await pressByRole('switch', 'Compare a run');
      await typeText('Hurdle 5', '20.95');
      await typeText('Hurdle 6', '25.63');
      return app;
    }

    test('shows each gain or loss, and where the rhythm broke', async () => {
      await enterRun();
      // The plan reaches hurdle 5 in 21.01 and hurdle 6 in 25.09.
      expect(getTextsByRole('row').slice(0, 2)).toEqual([
        ['5', '20.95', '−0.06', '−0.06'],
        ['6', '25.63', '+0.60', '+0.54'],
      ]);
      expect(
        screen.getByText(/broke here: Hurdle 5 to Hurdle 6, with 0.60 s lost/),
      ).toBeVisible();
    });

    test('is saved with the plan', async () => {
      const app = await enterRun();
      await pressButton('Save plan');
      const actualS = [
        ...Array(4).fill(null),
        20.95,
        25.63,
        ...Array(5).fill(null),
      ];
      expect(await readStoredRecords(app)).toMatchObject([{actualS}]);
    });

    test('a time out of order is named and disables Save', async () => {
      await enterRun();
      expect(await validateInput('Hurdle 7', '24.00')).toEqual([
        'Hurdle 7: Must be later than the time before it.',
      ]);
      expect(getSaveButton()).toBeDisabled();
    });
  });
});

describe('Sprint Predictor', () => {
  test('the sprint curve gives a time, a likely range and a chart', async () => {
    await openTool('Sprint Predictor');
    await predictTime(['60', '6.80'], ['100', '10.50'], '200');
    expect(queryFigure()).toBe('21.15');
    expect(screen.getByText('Likely 20.51–21.78')).toBeVisible();
    expect(screen.getByRole('img', {name: /^Chart of time/})).toBeVisible();
  });

  test('the power law is shown and saved under its name', async () => {
    const app = await openTool('Sprint Predictor');
    await pressByRole('radio', 'Power law');
    await predictTime(['100', '10.00'], ['200', '21.00'], '400');
    // Each doubling of the distance multiplies the time by 2.1.
    expect(queryFigure()).toBe('44.10');
    await pressButton('Save');
    expect(await readStoredRecords(app)).toMatchObject([{model: 'power'}]);
  });

  test('inconsistent performances give no result', async () => {
    await openTool('Sprint Predictor');
    await predictTime(['60', '9.00'], ['100', '10.00'], '200');
    expect(screen.getByText('Performances look inconsistent')).toBeVisible();
    expect(queryFigure()).toBeNull();
  });

  test('Predict names the cause of each invalid field', async () => {
    await openTool('Sprint Predictor');
    await predictTime(['200', '21.00'], ['100', '10.505'], '601');
    expect(getErrors()).toEqual([
      'Must be longer than the shorter race.',
      'Use at most 2 decimals.',
      'Enter a value from 30 to 600 m.',
    ]);
  });

  test('changed input removes the prediction and disables Save', async () => {
    await openTool('Sprint Predictor');
    await enterValidInput['Sprint Predictor']();
    await typeText('Target distance', '300');
    expect(queryFigure()).toBeNull();
    expect(getSaveButton()).toBeDisabled();
  });
});

describe('Wind & Altitude', () => {
  const WIND = 'Wind in m/s (+ tail, − head)';
  const getFlags = () =>
    screen.queryAllByText(/^(Wind over|Altitude over|Rough)/).flatMap(getTexts);

  async function enterRace(wind: string) {
    await openTool('Wind & Altitude');
    await typeText('Time', '10.00');
    await typeText(WIND, wind);
  }

  test('shows the three corrected times', async () => {
    await enterRace('2.0');
    await typeText('Altitude', '2250');
    expect(queryFigure()).toBe('10.14');
    expect(getTextsByRole('group')).toEqual([
      ['10.08 (+0.08)', 'Wind-corrected'],
      ['10.07 (+0.07)', 'Altitude-corrected'],
    ]);
  });

  test('flags wind over +2.0', async () => {
    await enterRace('2.0');
    expect(getFlags()).toEqual([]);
    await pressButton('Increase: Wind');
    expect(getFlags()).toEqual(['Wind over +2.0 m/s']);
  });

  test('flags wind beyond 4 m/s as rough', async () => {
    await enterRace('-4.1');
    expect(getFlags()).toEqual(['Rough estimate']);
  });

  test('flags altitude over 1000 m', async () => {
    await enterRace('0');
    await typeText('Altitude', '1001');
    expect(getFlags()).toEqual(['Altitude over 1000 m']);
  });

  test('the sign key turns a tail wind into a head wind', async () => {
    await enterRace('2.0');
    await pressButton('Switch between plus and minus');
    expect(getField(WIND)).toHaveDisplayValue('−2.0');
    expect(queryFigure()).toBe('9.88');
  });

  test('wind out of range removes the result and disables Save', async () => {
    await enterRace('10.5');
    expect(getErrors()).toEqual(['Enter a value from −10.0 to +10.0 m/s.']);
    expect(queryFigure()).toBeNull();
    expect(getSaveButton()).toBeDisabled();
  });

  test('a 200 m with no wind reading gets no wind correction', async () => {
    await enterRace('2.0');
    await selectPickerItem('Event', '200 m');
    await typeText('Time', '20.00');
    expect(queryFigure()).toBe('20.14');
    await pressByRole('switch', 'No wind reading');
    expect(getField(WIND)).toBeDisabled();
    expect(queryFigure()).toBe('20.00');
  });

  test('the 100 m hurdles selects women', async () => {
    await openTool('Wind & Altitude');
    await selectPickerItem('Event', '100 m hurdles');
    expect(getRadio('Women')).toBeChecked();
  });
});

describe('Scoring Tables', () => {
  test('a performance fills the points and stays as typed', async () => {
    await openTool('Scoring Tables');
    await typeText('Performance', '10,0');
    expect(getField('Points')).toHaveDisplayValue('1206');
    expect(getField('Performance')).toHaveDisplayValue('10,0');
  });

  test('points fill the performance', async () => {
    await openTool('Scoring Tables');
    await typeText('Points', '1356');
    expect(getField('Performance')).toHaveDisplayValue('9.58');
  });

  test.each([
    ['24.00', '0', /^This performance scores nothing/],
    ['9.00', '1400', /^This is beyond the tables/],
  ])('a 100 m in %s scores %s, with a note', async (mark, points, note) => {
    await openTool('Scoring Tables');
    await typeText('Performance', mark);
    expect(queryFigure()).toBe(points);
    expect(screen.getByText(note)).toBeVisible();
  });

  test('a hand-timed 10.8 scores 874', async () => {
    await openTool('Scoring Tables');
    await typeText('Performance', '10.8');
    await pressByRole('switch', 'Hand-timed');
    expect(queryFigure()).toBe('874');
  });

  test('points out of range clear the result and disable Save', async () => {
    await openTool('Scoring Tables');
    await typeText('Points', '140');
    await typeText('Points', '1401');
    expect(getErrors()).toEqual(['Enter a value from 0 to 1400 pts.']);
    expect(getField('Performance')).toHaveDisplayValue('');
    expect(getSaveButton()).toBeDisabled();
  });

  test('an event is found by search', async () => {
    await openTool('Scoring Tables');
    await pressButton('Event: 100 m');
    await typeText('Search', 'long j');
    await pressByRole('radio', 'Long jump');
    await typeText('Performance', '8.95');
    expect(queryFigure()).toBe('1346');
  });

  test('a saved conversion is listed below the result', async () => {
    await openTool('Scoring Tables');
    await typeText('Performance', '10.00');
    await pressButton('Save');
    expect(getRecordRows()).toEqual([['100 m · 10.00', 'Kofi', '1206 pts']]);
  });

  test('a conversion whose record was deleted can be saved again', async () => {
    const app = await openTool('Scoring Tables');
    await typeText('Performance', '10.00');
    await pressButton('Save');
    await pressButton('1206 pts');
    await pressButton('Delete');
    await pressButton('Save');
    expect(await readStoredRecords(app)).toMatchObject([{points: 1206}]);
  });
});

test.each([
  ['800 m', '2.05'],
  ['Marathon', '2:45'],
  ['High jump', '185'],
])(
  'Scoring Tables refuses a %s of %s, which is in the wrong unit',
  async (event, text) => {
    await openTool('Scoring Tables');
    await pressButton(/^Event: /);
    await typeText('Search', event);
    await pressByRole('radio', event);
    expect(await validateInput('Performance', text)).toEqual([
      expect.stringMatching(/^Enter a value from/),
    ]);
  },
);
