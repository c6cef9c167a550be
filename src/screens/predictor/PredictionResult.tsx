import {memo} from 'react';
import {
  type PredictionInput,
  predictSprint,
  standardTimes,
  trainingTimes,
} from '../../athletics/prediction';
import {Card} from '../../components/Card';
import {Facts} from '../../components/Facts';
import {Figure} from '../../components/Figure';
import {useLanguage} from '../../contexts/LanguageContext';
import {SprintChart} from './SprintChart';

interface Props {
  record: PredictionInput & {predictedS: number};
}

export const PredictionResult = memo(function Prediction({record}: Props) {
  const {t, format} = useLanguage();
  const prediction = predictSprint(record);
  const likely = prediction.ok ? prediction.value.likely : null;
  const distance = format.metres(record.targetM);
  const isKnownDistance = [record.d1M, record.d2M].includes(record.targetM);
  const accuracyHint = likely
    ? t('predictor.likely', {
        range: format.range(format.time(likely.min), format.time(likely.max)),
      })
    : t('predictor.powerHint');

  return (
    <>
      <Card>
        <Figure
          label={distance}
          value={format.time(record.predictedS)}
          hint={isKnownDistance ? undefined : accuracyHint}
        />
        <SprintChart {...record} />
      </Card>
      <Facts
        title={t('predictor.training', {distance})}
        facts={trainingTimes(record.predictedS).map(({percent, timeS}) => [
          format.percent(percent / 100),
          format.time(timeS),
        ])}
      />
      <Facts
        title={t('predictor.standard')}
        facts={standardTimes(record).map(({distM, timeS}) => [
          format.metres(distM),
          format.time(timeS),
        ])}
      />
    </>
  );
});
