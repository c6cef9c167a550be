import type {VisitContext} from './context';

const TOOL_TITLE_KEYS = [
  'timer.title',
  'hurdles.title',
  'predictor.title',
  'conditions.title',
  'scoring.title',
] as const;

export async function visitEmptyLists({inspect, openScreen}: VisitContext) {
  await openScreen('history.title');
  await inspect('history empty');
  await openScreen('athletes.title');
  await inspect('athletes empty');
}

async function visitAthletes(context: VisitContext) {
  const {app, inspect, openScreen, tapButton, waitForText} = context;
  await openScreen('athletes.title');
  await inspect('athletes');
  await app.getByTestId('athlete').first().click();
  await waitForText('stats.trend');
  await inspect('athlete');
  await tapButton('athletes.edit');
  await inspect('athlete edit');
  await tapButton('athletes.delete');
  await inspect('athlete delete');
  await tapButton('common.close');
  await app.getByRole('button').last().click();
  await inspect('athlete records');
  await tapButton('common.back');
  await tapButton('common.back');
}

async function visitHistory(context: VisitContext) {
  const {app, t, inspect, openScreen, tapButton} = context;
  await openScreen('history.title');
  await inspect('history');
  let selectedTool: string = t('history.allTools');
  for (const titleKey of TOOL_TITLE_KEYS) {
    await app.tapButton(
      t('common.labelled', {label: t('history.tool'), value: selectedTool}),
    );
    selectedTool = t(titleKey);
    await app.getByRole('radio', selectedTool).click();
    await app.getByTestId('record').first().click();
    await inspect(`record of ${titleKey}`);
    await tapButton('common.back');
    await inspect(`history of ${titleKey}`);
  }
  await app.getByTestId('record').first().click();
  await tapButton('history.move');
  await inspect('athlete chooser');
  await tapButton('common.close');
  await tapButton('common.delete');
  // A trial click waits for the toast's animation to end.
  await app.getByRole('button', t('common.undo')).click({trial: true});
  await inspect('undo toast');
}

export async function visitRecordStates(context: VisitContext) {
  await visitAthletes(context);
  await visitHistory(context);
}
