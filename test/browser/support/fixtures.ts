import {test as baseTest, expect} from '@playwright/test';
import {AppDriver} from './AppDriver';

export {expect};

/** Logged by third-party libraries under react-native-web only. */
const LIBRARY_WARNINGS = [
  // React Navigation and react-native-toast-message.
  /^props\.pointerEvents is deprecated/,
  /^"shadow\*" style props are deprecated/,
  // victory-native passes this React Native prop to SVG elements.
  /^React does not recognize .* accessibilityHint accessibilityhint$/,
];

interface Fixtures {
  /** The development build logs React's warnings; the production one is faster. */
  buildMode: 'development' | 'production';
  /** Uncaught errors, console errors and warnings. Any entry fails the test. */
  consoleProblems: string[];
  app: AppDriver;
}

export const test = baseTest.extend<Fixtures>({
  buildMode: ['development', {option: true}],
  baseURL: ({buildMode}, provide) =>
    provide(process.env[`${buildMode.toUpperCase()}_BUILD_URL`]),
  consoleProblems: [
    async ({page}, provide) => {
      const problems: string[] = [];
      page.on('pageerror', error => problems.push(String(error.stack)));
      page.on('console', message => {
        const text = message.text();
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !LIBRARY_WARNINGS.some(known => known.test(text))) {
          problems.push(text);
        }
      });
      await provide(problems);
      expect(problems).toEqual([]);
    },
    {auto: true},
  ],
  app: ({page}, provide) => provide(new AppDriver(page)),
});
