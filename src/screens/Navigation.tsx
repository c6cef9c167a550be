import {
  createDrawerNavigator,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type PropsWithChildren, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {Frame} from '../components/Frame';
import type {DrawerRoutes, StackRoutes} from '../components/routes';
import {SideMenu} from '../components/SideMenu';
import {useLanguage} from '../contexts/LanguageContext';
import {useTheme} from '../contexts/ThemeContext';
import {AthleteScreen} from './athletes/AthleteScreen';
import {AthletesScreen} from './athletes/AthletesScreen';
import {CalibrationScreen} from './calibration/CalibrationScreen';
import {ConditionsScreen} from './conditions/ConditionsScreen';
import {DrillScreen} from './drill/DrillScreen';
import {DrillSummaryScreen} from './drill/DrillSummaryScreen';
import {HistoryScreen} from './history/HistoryScreen';
import {RecordScreen} from './history/RecordScreen';
import {RecordsScreen} from './history/RecordsScreen';
import {HurdlesScreen} from './hurdles/HurdlesScreen';
import {PredictorScreen} from './predictor/PredictorScreen';
import {ScoringScreen} from './scoring/ScoringScreen';
import {AboutScreen} from './settings/AboutScreen';
import {SettingsScreen} from './settings/SettingsScreen';
import {TimerOptionsScreen} from './timer/TimerOptionsScreen';
import {TimerScreen} from './timer/TimerScreen';

const Stack = createNativeStackNavigator<StackRoutes>();
const Drawer = createDrawerNavigator<DrawerRoutes>();

type LayoutProps = PropsWithChildren<{route: {name: keyof DrawerRoutes}}>;

/** Stands outside a calculator, so that typing does not redraw it. */
function CalculatorFrame({route, children}: LayoutProps) {
  const {t} = useLanguage();
  return (
    <Frame toolBar title={t(`${route.name}.title`)}>
      {children}
    </Frame>
  );
}

const calculatorLayout = (props: LayoutProps) => <CalculatorFrame {...props} />;
const sideMenu = (props: DrawerContentComponentProps) => (
  <SideMenu {...props} />
);

function Home() {
  const {t} = useLanguage();
  const {colors} = useTheme();
  return (
    <Drawer.Navigator
      drawerContent={sideMenu}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: styles.drawer,
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: t('common.close'),
      }}>
      <Drawer.Screen name="timer" component={TimerScreen} />
      <Drawer.Group screenLayout={calculatorLayout}>
        <Drawer.Screen name="hurdles" component={HurdlesScreen} />
        <Drawer.Screen name="predictor" component={PredictorScreen} />
        <Drawer.Screen name="conditions" component={ConditionsScreen} />
        <Drawer.Screen name="scoring" component={ScoringScreen} />
      </Drawer.Group>
      <Drawer.Screen name="athletes" component={AthletesScreen} />
      <Drawer.Screen name="history" component={HistoryScreen} />
    </Drawer.Navigator>
  );
}

export function Navigation() {
  const {direction} = useLanguage();
  const {colors, scheme, reducedMotion} = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        ...DefaultTheme.colors,
        background: colors.gradientStart,
        card: colors.gradientStart,
      },
    }),
    [colors, scheme],
  );

  return (
    <NavigationContainer
      theme={theme}
      direction={direction}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: reducedMotion ? 'none' : 'default',
          // Else a drag on a slider is taken for the iOS back gesture.
          fullScreenGestureEnabled: false,
        }}>
        <Stack.Screen name="home" component={Home} />
        <Stack.Screen name="timerOptions" component={TimerOptionsScreen} />
        <Stack.Screen name="calibration" component={CalibrationScreen} />
        <Stack.Screen name="drill" component={DrillScreen} />
        <Stack.Screen name="drillSummary" component={DrillSummaryScreen} />
        <Stack.Screen name="athlete" component={AthleteScreen} />
        <Stack.Screen name="records" component={RecordsScreen} />
        <Stack.Screen name="record" component={RecordScreen} />
        <Stack.Screen name="settings" component={SettingsScreen} />
        <Stack.Screen name="about" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  drawer: {width: 288, overflow: 'hidden'},
});
