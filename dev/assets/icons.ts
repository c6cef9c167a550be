// Draws both phones' icons and launch marks from src/assets/logo.json.
// Run from the project root, with Chromium on PATH: npx tsx dev/assets/icons.ts
import {chromium} from '@playwright/test';
import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import logo from '../../src/assets/logo.json';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Offblocks/Images.xcassets';
const LOGO_SIDE = Number(logo.viewBox.split(' ')[2]);

interface Look {
  /** A CSS background. */
  ground: string;
  main: string;
  accent: string;
  round?: boolean;
}

const LIGHT: Look = {
  ground: 'linear-gradient(45deg, #0E3070, #133E87 45%, #1B54A8)',
  main: '#DDF9FC',
  accent: '#F0A500',
};
const DISC: Look = {...LIGHT, ground: '#133E87', round: true};
const IOS_APPEARANCES: Record<string, Look> = {
  dark: {...LIGHT, ground: 'none', main: '#B1F0F7'},
  tinted: {ground: '#000000', main: '#B4B4B4', accent: '#FFFFFF'},
};
const ANDROID_SIDES = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};
const LAUNCH_MARK_POINTS = 128;

const colouredPaths = (look: Look) =>
  logo.paths.map(({d, role}) => ({
    d,
    fill: role === 'accent' ? look.accent : look.main,
  }));

function iconHtml(look: Look): string {
  const paths = colouredPaths(look).map(
    ({d, fill}) => `<path d="${d}" fill="${fill}"/>`,
  );
  const shape = look.round
    ? 'padding: 19%; border-radius: 50%'
    : 'padding: 12%';
  return `<div style="position: fixed; inset: 0; background: ${look.ground}; ${shape}">
    <svg viewBox="${logo.viewBox}">${paths.join('')}</svg></div>`;
}

// Launchers may mask all of the 108 dp square but a central circle of 66 dp.
function adaptiveForeground(): string {
  const side = 48;
  const scale = side / LOGO_SIDE;
  const margin = (108 - side) / 2;
  const paths = colouredPaths(LIGHT).map(
    ({d, fill}) =>
      `        <path android:fillColor="${fill}" android:pathData="${d}" />`,
  );
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:scaleX="${scale}" android:scaleY="${scale}"
        android:translateX="${margin}" android:translateY="${margin}">
${paths.join('\n')}
    </group>
</vector>
`;
}

interface Picture {
  path: string;
  side: number;
  look: Look;
}

/** Writes the set's index, and returns the pictures that it names. */
function imageSet(
  folder: string,
  entries: {name: string; side: number; look: Look; traits: object}[],
): Picture[] {
  const images = entries.map(({name, traits}) => ({
    filename: `${name}.png`,
    idiom: 'universal',
    ...traits,
  }));
  const contents = {images, info: {author: 'xcode', version: 1}};
  writeFileSync(
    `${IOS}/${folder}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
  return entries.map(({name, side, look}) => ({
    path: `${IOS}/${folder}/${name}.png`,
    side,
    look,
  }));
}

function iosPictures(): Picture[] {
  // Xcode derives every smaller icon from these.
  const fullSize = {platform: 'ios', size: '1024x1024'};
  const icons = imageSet('AppIcon.appiconset', [
    {name: 'light', side: 1024, look: LIGHT, traits: fullSize},
    ...Object.entries(IOS_APPEARANCES).map(([value, look]) => ({
      name: value,
      side: 1024,
      look,
      traits: {...fullSize, appearances: [{appearance: 'luminosity', value}]},
    })),
  ]);
  const launchMarks = imageSet(
    'LaunchMark.imageset',
    [2, 3].map(scale => ({
      name: `mark@${scale}x`,
      side: LAUNCH_MARK_POINTS * scale,
      look: DISC,
      traits: {scale: `${scale}x`},
    })),
  );
  return [...icons, ...launchMarks];
}

async function draw(pictures: Picture[]) {
  const browser = await chromium.launch({
    executablePath: execFileSync('which', ['chromium']).toString().trim(),
  });
  const page = await browser.newPage();
  for (const {path, side, look} of pictures) {
    await page.setViewportSize({width: side, height: side});
    await page.setContent(iconHtml(look));
    await page.screenshot({path, omitBackground: true});
  }
  await browser.close();
}

writeFileSync(
  `${ANDROID}/drawable/ic_launcher_foreground.xml`,
  adaptiveForeground(),
);
draw([
  ...iosPictures(),
  ...Object.entries(ANDROID_SIDES).map(([density, side]) => ({
    path: `${ANDROID}/mipmap-${density}/ic_launcher.png`,
    side,
    look: DISC,
  })),
]);
