import type {VisitContext} from './context';

async function visitHurdles(context: VisitContext) {
  const {app, inspect, openScreen, fillField} = context;
  await openScreen('hurdles.title');
  await fillField('hurdles.target', '99.00');
  await inspect('hurdles error');
  await fillField('hurdles.target', '1:02.50');
  await inspect('hurdles plan');
  await app.getByRole('switch').click();
  await app.getByRole('textbox').nth(5).fill('27.10');
  await fillField('hurdles.finish', '66.40');
  await inspect('hurdles comparison');
}

async function visitPredictor(context: VisitContext) {
  const {app, inspect, openScreen, fillField, tapButton} = context;
  await openScreen('predictor.title');
  await inspect('predictor empty');
  await fillField('predictor.shorter', '60');
  await fillField('predictor.shorterTime', '9.00');
  await fillField('predictor.longer', '100');
  await fillField('predictor.longerTime', '10.50');
  await fillField('predictor.target', '600');
  await tapButton('predictor.predict');
  await inspect('predictor inconsistent');
  await fillField('predictor.shorterTime', '6.80');
  await tapButton('predictor.predict');
  await app.getByRole('img').locator('svg').waitFor();
  await inspect('predictor result');
}

async function visitConditions(context: VisitContext) {
  const {app, inspect, openScreen, fillField} = context;
  await openScreen('conditions.title');
  await inspect('conditions empty');
  await app.getByRole('combobox').selectOption('110H');
  await fillField('common.time', '13.45');
  await fillField('conditions.altitude', '2600');
  await fillField('conditions.windField', '4.5');
  await inspect('conditions result');
}

async function visitScoring(context: VisitContext) {
  const {app, t, inspect, openScreen, fillField} = context;
  await openScreen('scoring.title');
  await inspect('scoring empty');
  await app.getByRole('switch').click();
  await fillField('scoring.performance', '9.0');
  await inspect('scoring capped');
  const eventLabel = t('common.labelled', {
    label: t('common.event'),
    value: '',
  });
  await app.tapButton(new RegExp(`^${eventLabel.replace(/\s/g, '\\s')}`));
  await inspect('scoring events');
  await app.getByRole('searchbox').fill(t('events.marathon_walk'));
  await app.getByRole('radio', t('events.marathon_walk')).click();
  await fillField('scoring.points', '1000');
  await inspect('scoring result');
}

export async function visitCalculatorStates(context: VisitContext) {
  await visitHurdles(context);
  await visitPredictor(context);
  await visitConditions(context);
  await visitScoring(context);
}
