import {act, screen} from '@testing-library/react-native';
import {StatusBar, StyleSheet} from 'react-native';
import {Stop} from 'react-native-svg';
import arabic from '../../src/assets/locales/ar.json';
import german from '../../src/assets/locales/de.json';
import {colorsOf, type Palette, type Scheme} from '../../src/theme/palettes';
import {
  createStore,
  dispatchEvent,
  type Element,
  getButton,
  getScreenTitle,
  launchApp,
  openScreen,
  pressButton,
  pressByRole,
  pressHardwareBack,
  renderApp,
  restartApp,
  selectPickerItem,
  setSystemScheme,
} from './harness';

/** The gradient of the timer screen, which stays mounted under Settings. */
const getTimerGradient = () =>
  screen
    .UNSAFE_queryAllByType(Stop)
    .slice(0, 2)
    .map(stop => stop.props.stopColor);

function getThemeGradient(palette: Palette, scheme: Scheme) {
  const {gradientStart, gradientEnd} = colorsOf(palette, scheme);
  return [gradientStart, gradientEnd];
}

const DEFAULT_GRADIENT = getThemeGradient('aqua', 'light');
const DARK_DUSK_GRADIENT = getThemeGradient('dusk', 'dark');

/** The layout direction that `element` inherits. */
const getDirection = (element: Element | null): string | undefined =>
  element
    ? (StyleSheet.flatten(element.props.style)?.direction ??
      getDirection(element.parent))
    : undefined;

/** The event that the native stack sends after it has blocked the gesture. */
const swipeBack = () =>
  dispatchEvent(getButton('Back'), 'nativeDismissCancelled', {
    nativeEvent: {dismissCount: 1},
  });

async function previewDarkDusk() {
  const app = await renderApp();
  await openScreen('Settings');
  await pressByRole('radio', 'Dusk');
  await pressByRole('radio', 'Dark');
  return app;
}

describe('theme', () => {
  test('a preview repaints the whole app and is not stored', async () => {
    const {store} = await previewDarkDusk();
    expect(getTimerGradient()).toEqual(DARK_DUSK_GRADIENT);
    expect(getButton('Save')).toHaveStyle({
      backgroundColor: colorsOf('dusk', 'dark').action,
    });
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
      'light-content',
    );
    expect(store.values.has('settings')).toBe(false);
  });

  test('Save keeps it after leaving and after a restart', async () => {
    const app = await previewDarkDusk();
    await pressButton('Save');
    await pressButton('Back');
    expect(getScreenTitle()).toBe('Reaction Timer');
    expect(getTimerGradient()).toEqual(DARK_DUSK_GRADIENT);
    await restartApp(app);
    expect(getTimerGradient()).toEqual(DARK_DUSK_GRADIENT);
  });

  test('a failed Save is reported and can be repeated', async () => {
    const {store} = await previewDarkDusk();
    store.failWrites();
    await pressButton('Save');
    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(getButton('Save')).toBeEnabled();
  });

  test.each([
    ['the back arrow', () => pressButton('Back')],
    ['the hardware back button', pressHardwareBack],
    ['the iOS back gesture', swipeBack],
  ])('%s asks first, and Discard reverts', async (_, goBack) => {
    await previewDarkDusk();
    await goBack();
    expect(screen.getByText('Leave without saving?')).toBeVisible();
    expect(getTimerGradient()).toEqual(DARK_DUSK_GRADIENT);

    await pressButton('Discard');
    expect(getScreenTitle()).toBe('Reaction Timer');
    expect(getTimerGradient()).toEqual(DEFAULT_GRADIENT);
  });

  test('Cancel at the question keeps the screen and the preview', async () => {
    await previewDarkDusk();
    await pressButton('Back');
    await pressButton('Cancel');
    expect(getScreenTitle()).toBe('Settings');
    expect(getTimerGradient()).toEqual(DARK_DUSK_GRADIENT);
  });

  test.each([
    ['system', 'dark'],
    ['light', 'light'],
  ] as const)(
    'mode "%s" is %s once the system turns dark',
    async (mode, expectedScheme) => {
      await renderApp({settings: {palette: 'aqua', mode, locale: null}});
      expect(getTimerGradient()).toEqual(DEFAULT_GRADIENT);
      await setSystemScheme('dark');
      expect(getTimerGradient()).toEqual(
        getThemeGradient('aqua', expectedScheme),
      );
    },
  );
});

test('the first frame has the saved theme and language', async () => {
  const store = await createStore({
    settings: {palette: 'dusk', mode: 'dark', locale: 'de'},
  });
  let resolveRead = () => {};
  const pendingRead = new Promise<void>(resolve => {
    resolveRead = resolve;
  });
  const readValue = store.get;
  store.get = key =>
    key === 'settings'
      ? pendingRead.then(() => readValue(key))
      : readValue(key);

  const onCommit = jest.fn();
  await launchApp(store, {onCommit});
  expect(getScreenTitle()).toBeUndefined();

  const frames: {title?: string; gradient: string[]}[] = [];
  onCommit.mockImplementation(() =>
    frames.push({title: getScreenTitle(), gradient: getTimerGradient()}),
  );
  await act(async () => resolveRead());
  expect(frames.find(frame => frame.gradient.length > 0)).toEqual({
    title: german.timer.title,
    gradient: DARK_DUSK_GRADIENT,
  });
});

describe('language', () => {
  test('Arabic and back switches text and direction at once', async () => {
    await renderApp();
    await openScreen('Settings');
    await selectPickerItem('Language', 'العربية');
    expect(getScreenTitle()).toBe(arabic.settings.title);
    expect(getDirection(getButton(arabic.common.back))).toBe('rtl');

    await selectPickerItem(arabic.settings.language, 'English');
    expect(getDirection(getButton('Back'))).toBe('ltr');
  });

  test('Device default follows the phone', async () => {
    await renderApp({
      settings: {palette: 'aqua', mode: 'system', locale: 'en'},
      script: {languages: ['de-AT']},
    });
    await openScreen('Settings');
    await selectPickerItem('Language', 'Device default');
    expect(getScreenTitle()).toBe(german.settings.title);
  });
});

test('About shows the version and the font licences', async () => {
  await renderApp();
  await openScreen('Settings');
  await pressButton('About');
  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  expect(screen.getByText(/SIL Open Font License/)).toBeVisible();
});
