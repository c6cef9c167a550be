import {Circle, Rect} from 'react-native-svg';
import {ELITE_MS} from '../../athletics/reaction';
import {Card} from '../../components/Card';
import {Plot} from '../../components/charts/Plot';
import {Caption} from '../../components/Text';
import {useLanguage} from '../../contexts/LanguageContext';
import {useTheme} from '../../contexts/ThemeContext';

/** More days than this would run together on a phone. */
const TREND_DAYS = 40;
const HEADROOM_MS = 15;

export function TrendCard({days}: {days: {day: Date; medianMs: number}[]}) {
  const {t, format} = useLanguage();
  const {colors} = useTheme();
  const shown = days.slice(-TREND_DAYS);
  const points = shown.map(({medianMs}, x) => ({x, y: medianMs}));
  const xRange = {min: -0.5, max: Math.max(1, shown.length) - 0.5};
  const slowestMs = Math.max(ELITE_MS.max, ...points.map(({y}) => y));
  const levels = [ELITE_MS.min, ELITE_MS.max];
  if (slowestMs > ELITE_MS.max + 2 * HEADROOM_MS) {
    levels.push(slowestMs);
  }

  return (
    <Card title={t('stats.trend')}>
      {days.length === 0 && <Caption>{t('stats.noStarts')}</Caption>}
      <Plot
        label={t('stats.trendChart')}
        height={150}
        legend={[
          ['action', t('stats.dayMedian')],
          ['success', t('stats.eliteBand')],
        ]}
        points={points}
        xRange={xRange}
        yRange={{min: ELITE_MS.min - 5, max: slowestMs + HEADROOM_MS}}
        xTicks={shown.flatMap(({day}, x) =>
          x === 0 || x === shown.length - 1 ? [[x, format.shortDate(day)]] : [],
        )}
        yTicks={levels.map(ms => [ms, format.number(ms)])}>
        {(x, y) => (
          <>
            <Rect
              x={x(xRange.min)}
              y={y(ELITE_MS.max)}
              width={x(xRange.max) - x(xRange.min)}
              height={y(ELITE_MS.min) - y(ELITE_MS.max)}
              rx={4}
              fill={colors.successWash}
            />
            {points.map(point => (
              <Circle
                key={point.x}
                cx={x(point.x)}
                cy={y(point.y)}
                r={3}
                fill={colors.action}
              />
            ))}
          </>
        )}
      </Plot>
    </Card>
  );
}
