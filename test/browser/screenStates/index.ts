import type {Controls} from '../../../dev/rig/rig';
import type {AppDriver} from '../support/AppDriver';
import {shortenTransitions} from '../support/shortenTransitions';
import {createTranslator} from '../support/translator';
import {visitCalculatorStates} from './calculators';
import {createVisitContext, type InspectState} from './context';
import {visitEmptyLists, visitRecordStates} from './records';
import {visitSettingsStates} from './settings';
import {visitDrillStates, visitTimerStates} from './timer';

/** Launches the app, shows every screen in its main states and inspects each. */
export async function visitScreenStates(
  app: AppDriver,
  languageTag: string,
  inspect: InspectState,
  controls?: Partial<Controls>,
) {
  const t = await createTranslator(languageTag);
  await app.page.addInitScript(shortenTransitions);
  await app.launch(controls);
  const context = createVisitContext(app, t, inspect);
  await visitTimerStates(context);
  await visitEmptyLists(context);
  await app.loadSampleSquad({athletes: 4, records: 300});
  await visitDrillStates(context);
  await visitCalculatorStates(context);
  await visitRecordStates(context);
  await visitSettingsStates(context);
}
