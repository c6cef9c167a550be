import type {
  DrawerRoutes,
  StackRoutes,
} from '../../../../src/components/routes';
import type {AppDriver} from '../AppDriver';

type ScreenName = Exclude<keyof DrawerRoutes | keyof StackRoutes, 'home'>;

interface ScreenRoute {
  /** The side menu item to start from; the Reaction Timer if omitted. */
  menuItem?: string;
  /** Buttons to tap in order; the first match of each. */
  buttons?: (string | RegExp)[];
  /** Text that identifies the screen. */
  expectedText: string | RegExp;
}

const ATHLETE_ROW = /\d\d records$/;

/** The key type makes a screen without a route a compile error. */
export const SCREEN_ROUTES: Record<ScreenName, ScreenRoute> = {
  // First, while a drill of the sample squad is still in History's top rows.
  drillSummary: {
    menuItem: 'History',
    buttons: [/^Squad drill/],
    expectedText: 'Drill summary',
  },
  timer: {expectedText: 'Ready'},
  timerOptions: {buttons: ['Options'], expectedText: 'Sound test'},
  calibration: {buttons: [/Calibration$/], expectedText: 'Offset'},
  drill: {buttons: [/^(Squad|Resume) drill$/], expectedText: /^Round/},
  hurdles: {menuItem: 'Hurdle Calculator', expectedText: 'Target time'},
  predictor: {menuItem: 'Sprint Predictor', expectedText: 'Predict'},
  conditions: {menuItem: 'Wind & Altitude', expectedText: 'Altitude'},
  scoring: {menuItem: 'Scoring Tables', expectedText: 'Points'},
  history: {menuItem: 'History', expectedText: 'All tools'},
  record: {
    menuItem: 'History',
    buttons: [/ · \d+:\d\d/],
    expectedText: 'Move to…',
  },
  records: {
    menuItem: 'Athletes',
    buttons: [ATHLETE_ROW, /^History/],
    expectedText: / · \d+:\d\d$/,
  },
  athlete: {
    menuItem: 'Athletes',
    buttons: [ATHLETE_ROW],
    expectedText: 'Spread',
  },
  athletes: {menuItem: 'Athletes', expectedText: 'Add athlete'},
  settings: {menuItem: 'Settings', expectedText: 'Appearance'},
  about: {menuItem: 'Settings', buttons: ['About'], expectedText: 'Fonts'},
};

/** Navigates from the Reaction Timer, in English, with the sample squad stored. */
export async function followRoute(app: AppDriver, route: ScreenRoute) {
  if (route.menuItem) {
    await app.openScreen(route.menuItem);
  }
  for (const name of route.buttons ?? []) {
    await app.getByRole('button', name).first().click();
  }
  await app.getByText(route.expectedText).first().waitFor();
}
