import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {IconName} from './Icon';

export const TOOLS = [
  'timer',
  'hurdles',
  'predictor',
  'conditions',
  'scoring',
] as const;
export type Tool = (typeof TOOLS)[number];

export type DrawerRoutes = Record<Tool | 'athletes' | 'history', undefined>;

export type StackRoutes = {
  home: NavigatorScreenParams<DrawerRoutes>;
  timerOptions: undefined;
  calibration: undefined;
  drill: undefined;
  drillSummary: {drillId: string};
  athlete: {athleteId: string};
  /** One athlete's records: all, those of a day (epoch ms), or of a drill. */
  records: {athleteId: string | null; day?: number; drillId?: string};
  record: {recordId: string};
  settings: undefined;
  about: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}

export const routeIcons = {
  timer: 'stopwatch',
  hurdles: 'road-barrier',
  predictor: 'chart-line',
  conditions: 'wind',
  scoring: 'trophy',
  athletes: 'users',
  history: 'clock-rotate-left',
  settings: 'gear',
} as const satisfies Record<string, IconName>;
