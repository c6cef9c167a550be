import {useDeferredValue} from 'react';
import Svg from 'react-native-svg';
import {VictoryAxis} from 'victory-native/lib/components/victory-axis';
import {VictoryChart} from 'victory-native/lib/components/victory-chart';
import {VictoryLine} from 'victory-native/lib/components/victory-line';
import {VictoryScatter} from 'victory-native/lib/components/victory-scatter';
import {curvePoints, type PredictionInput} from '../../athletics/prediction';
import {ChartArea, tickFont} from '../../components/charts/ChartArea';
import {useLanguage} from '../../contexts/LanguageContext';
import {useTheme} from '../../contexts/ThemeContext';

const HEIGHT = 190;
const PADDING = {top: 10, bottom: 30, left: 48, right: 22};
const DISTANCE_TICKS = [200, 400, 600];
const AXES = {x: 'distM', y: 'timeS'};

export function SprintChart(
  prediction: PredictionInput & {predictedS: number},
) {
  const {t, format} = useLanguage();
  const {colors} = useTheme();
  const {d1M, t1S, d2M, t2S, targetM, predictedS} = prediction;
  // Victory renders slowly, so the predicted time is painted before the chart.
  const isChartVisible = useDeferredValue(true, false);
  const axisStyle = {
    axis: {stroke: colors.track},
    grid: {stroke: colors.track, strokeDasharray: '3,4'},
    tickLabels: {...tickFont, fill: colors.muted, padding: 6},
  };

  return (
    <ChartArea
      label={t('predictor.chart')}
      height={HEIGHT}
      legend={[
        ['action', t('predictor.known')],
        ['accent', t('predictor.predicted')],
      ]}>
      {width =>
        isChartVisible && (
          <Svg width={width} height={HEIGHT}>
            <VictoryChart
              standalone={false}
              width={width}
              height={HEIGHT}
              padding={PADDING}
              minDomain={0}>
              <VictoryAxis
                style={axisStyle}
                tickValues={DISTANCE_TICKS}
                tickFormat={distM => format.metres(distM)}
              />
              <VictoryAxis
                dependentAxis
                style={axisStyle}
                tickCount={4}
                tickFormat={timeS => format.seconds(timeS, 0)}
              />
              <VictoryLine
                {...AXES}
                data={curvePoints(prediction)}
                style={{data: {stroke: colors.action, strokeWidth: 2}}}
              />
              <VictoryScatter
                {...AXES}
                size={4.5}
                data={[
                  {distM: d1M, timeS: t1S},
                  {distM: d2M, timeS: t2S},
                ]}
                style={{data: {fill: colors.action}}}
              />
              <VictoryScatter
                {...AXES}
                size={7}
                data={[{distM: targetM, timeS: predictedS}]}
                style={{data: {fill: colors.accent}}}
              />
            </VictoryChart>
          </Svg>
        )
      }
    </ChartArea>
  );
}
