import {createContext, type PropsWithChildren, useEffect, useMemo} from 'react';
import {useColorScheme, useWindowDimensions} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {selectShownSettings} from '../state/settings';
import {useAppSelector} from '../state/store';
import {LARGE_TEXT_SCALE} from '../theme/metrics';
import {type Colors, colorsOf, type Scheme} from '../theme/palettes';
import {useDevice} from './DeviceContext';
import {useRequired} from './required';

interface Theme {
  scheme: Scheme;
  colors: Colors;
  /** The soft shadow under cards and buttons. */
  lift: {boxShadow: string};
  fontScale: number;
  largeText: boolean;
  reducedMotion: boolean;
}

const ThemeContext = createContext<Theme | null>(null);

export const useTheme = () => useRequired(ThemeContext);

export function ThemeProvider({children}: PropsWithChildren) {
  const {palette, mode} = useAppSelector(selectShownSettings);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = mode === 'system' ? systemScheme : mode;
  const {fontScale} = useWindowDimensions();
  const reducedMotion = useReducedMotion();
  const {system} = useDevice();

  useEffect(() => system.setColorScheme(mode), [system, mode]);

  const theme = useMemo<Theme>(() => {
    const colors = colorsOf(palette, scheme);
    return {
      scheme,
      colors,
      lift: {boxShadow: `0px 2px 5px ${colors.shadow}`},
      fontScale,
      largeText: fontScale > LARGE_TEXT_SCALE,
      reducedMotion,
    };
  }, [palette, scheme, fontScale, reducedMotion]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
