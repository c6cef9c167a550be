export const PALETTES = [
  'aqua',
  'track',
  'infield',
  'medal',
  'dusk',
  'slate',
] as const;
export type Palette = (typeof PALETTES)[number];

export const MODES = ['light', 'dark', 'system'] as const;
export type Scheme = 'light' | 'dark';

const tints = (
  action: string,
  gradientEnd: string,
  row: string,
  track: string,
  bar: string,
) => ({action, gradientEnd, row, track, bar});

const paletteTints = {
  aqua: {
    light: tints('#133E87', '#B1F0F7', '#EAF8FF', '#B8E0E7', '#A1C6D0'),
    dark: tints('#8DB6FF', '#0F3340', '#26343C', '#33474F', '#2E3F49'),
  },
  track: {
    light: tints('#7C2D12', '#FFD8C7', '#FFF3ED', '#F2CBBB', '#DFB4A3'),
    dark: tints('#FFB694', '#3D1F14', '#392D29', '#523B32', '#49352E'),
  },
  infield: {
    light: tints('#0C4F45', '#C4F2CE', '#EEFBF0', '#BEE3C7', '#A6CDB1'),
    dark: tints('#7FDDC8', '#11331F', '#28362E', '#344B3D', '#2F4236'),
  },
  medal: {
    light: tints('#5C4005', '#FCE9A6', '#FFF9E5', '#EBDAA2', '#D8C589'),
    dark: tints('#F3D98B', '#372C0C', '#363226', '#4C452F', '#443D2B'),
  },
  dusk: {
    light: tints('#4C2A92', '#E3D6FD', '#F6F1FF', '#D6C9F0', '#C1B3DF'),
    dark: tints('#C7B0FF', '#2A1D4A', '#322E40', '#453E5C', '#3D3752'),
  },
  slate: {
    light: tints('#24303F', '#D8E0EA', '#F1F4F8', '#CCD5E0', '#B5C0CD'),
    dark: tints('#D3DEEC', '#232A34', '#30343A', '#414751', '#393F48'),
  },
} satisfies Record<Palette, Record<Scheme, unknown>>;

const constant = {
  accent: '#F0A500',
  gold: '#F5C518',
  silver: '#C4CAD1',
  bronze: '#DB9A5B',
  onMedal: '#14202E',
};

const grounds = {
  light: {
    gradientStart: '#FFFFFF',
    card: '#FFFFFF',
    text: '#14202E',
    muted: '#4A586B',
    onAction: '#FFFFFF',
    outline: '#6B7B8E',
    divider: '#14202E2E',
    danger: '#B3221F',
    dangerWash: '#FDECEA',
    success: '#176B37',
    successWash: '#DFF0E4',
    caution: '#7A4E00',
    cautionWash: '#FFF2D1',
    scrim: '#0B152399',
    shadow: '#14202E24',
  },
  dark: {
    gradientStart: '#1C1C1E',
    card: '#2C2C2E',
    text: '#F4F6F8',
    muted: '#B6BEC8',
    onAction: '#11161D',
    outline: '#787F88',
    divider: '#F4F6F82E',
    danger: '#FF928A',
    dangerWash: '#482524',
    success: '#6FD894',
    successWash: '#234230',
    caution: '#FFC857',
    cautionWash: '#41351A',
    scrim: '#000000B3',
    shadow: '#00000052',
  },
};

export const colorsOf = (palette: Palette, scheme: Scheme) => ({
  ...constant,
  ...grounds[scheme],
  ...paletteTints[palette][scheme],
});

export type Colors = ReturnType<typeof colorsOf>;
export type Tone = keyof Colors;
