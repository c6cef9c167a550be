import {Line} from 'react-native-svg';
import {decodeTrace} from '../../athletics/trace';
import {Card} from '../../components/Card';
import {Plot} from '../../components/charts/Plot';
import {useLanguage} from '../../contexts/LanguageContext';
import {useTheme} from '../../contexts/ThemeContext';
import type {MeasuredTrial} from '../../tasks/start/sequence';

const TICKS_MS = [-2000, -1500, -1000, -500, 0, 500, 1000, 1500];
const CLOSE_TICKS_MS = [-600, -400, -200, 0, 200, 400, 600];
const CLOSE_UP_MS = 800;

export function TraceGraph({trial}: {trial: MeasuredTrial}) {
  const {t, format} = useLanguage();
  const {colors} = useTheme();
  const {trace = '', rawMs, offsetMs, state} = trial;
  // The root of g shows a weak onset and the push in one picture. The offset
  // is taken off, so that the onset stands at the reaction time.
  const points = decodeTrace(trace).map(({ms, g}) => ({
    x: ms - offsetMs,
    y: Math.sqrt(g),
  }));
  if (points.length < 2) {
    return null;
  }
  const xs = [0, ...points.map(({x}) => x)];
  const xRange = {min: Math.min(...xs), max: Math.max(...xs)};
  const top = Math.max(1, ...points.map(({y}) => y));
  const onsetTone = state === 'false_start' ? 'danger' : 'success';
  const ticks =
    xRange.max - xRange.min > CLOSE_UP_MS ? TICKS_MS : CLOSE_TICKS_MS;
  const toneKey = ['muted', t('timer.tone')] as const;

  return (
    <Card>
      <Plot
        label={t('timer.graph')}
        height={104}
        legend={
          rawMs === null
            ? [toneKey]
            : [toneKey, [onsetTone, t('timer.movement')]]
        }
        points={points}
        xRange={xRange}
        yRange={{min: 0, max: top}}
        xTicks={ticks
          .filter(ms => ms >= xRange.min && ms <= xRange.max)
          .map(ms => [ms, format.number(ms)])}>
        {(x, y) => {
          const upright = (ms: number) => ({
            x1: x(ms),
            x2: x(ms),
            y1: y(0),
            y2: y(top),
          });
          return (
            <>
              <Line
                {...upright(0)}
                stroke={colors.muted}
                strokeDasharray="3 3"
              />
              {rawMs !== null && (
                <Line
                  {...upright(rawMs - offsetMs)}
                  stroke={colors[onsetTone]}
                  strokeWidth={2}
                />
              )}
            </>
          );
        }}
      </Plot>
    </Card>
  );
}
