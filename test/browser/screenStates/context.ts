import type {ParseKeys, TFunction} from 'i18next';
import type {AppDriver} from '../support/AppDriver';

export type InspectState = (stateName: string) => Promise<unknown>;

/** Wraps the driver so that controls are addressed by translation key. */
export const createVisitContext = (
  app: AppDriver,
  t: TFunction,
  inspect: InspectState,
) => ({
  app,
  t,
  inspect,
  tapButton: (key: ParseKeys) => app.tapButton(t(key)),
  fillField: (key: ParseKeys, text: string) => app.fillField(t(key), text),
  openScreen: (key: ParseKeys) => app.openScreen(t(key), t('common.menu')),
  waitForText: (key: ParseKeys) => app.getByText(t(key)).first().waitFor(),
  tapText: (key: ParseKeys) => app.getByText(t(key)).first().click(),
});

export type VisitContext = ReturnType<typeof createVisitContext>;
