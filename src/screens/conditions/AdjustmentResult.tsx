import {
  type AdjustedTimes,
  describeConditions,
  HIGH_ALTITUDE_M,
  LEGAL_WIND_MS,
  type Race,
  shownDifferenceS,
} from '../../athletics/conditions';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {Facts} from '../../components/Facts';
import {Figure} from '../../components/Figure';
import {Pairs} from '../../components/layout';
import {StatTile} from '../../components/StatTile';
import {Caption} from '../../components/Text';
import {useLanguage} from '../../contexts/LanguageContext';

export function AdjustmentResult({record}: {record: Race & AdjustedTimes}) {
  const {t, format} = useLanguage();
  const {windAided, highAltitude, rough, atLegalLimitS} =
    describeConditions(record);
  const difference = (adjustedS: number) =>
    format.signed(shownDifferenceS(adjustedS, record.timeS), 2);
  const withDifference = (adjustedS: number) =>
    `${format.number(adjustedS, 2)} (${difference(adjustedS)})`;
  const wind = format.unit(format.signed(LEGAL_WIND_MS, 1), 'mps');

  return (
    <>
      <Card>
        <Figure
          label={t('conditions.combined')}
          value={format.number(record.combinedS, 2)}
          hint={format.unit(difference(record.combinedS), 's')}
        />
        {rough && (
          <Badge
            tone="muted"
            icon="triangle-exclamation"
            label={t('conditions.rough')}
          />
        )}
        {record.windMs === null && (
          <Caption centered>{t('conditions.noWindApplied')}</Caption>
        )}
      </Card>
      <Pairs>
        <StatTile
          icon="wind"
          label={t('conditions.windCorrected')}
          value={withDifference(record.windAdjS)}
        />
        <StatTile
          icon="mountain"
          label={t('conditions.altitudeCorrected')}
          value={withDifference(record.altAdjS)}
        />
      </Pairs>
      {windAided && (
        <Badge
          tone="accent"
          icon="wind"
          label={t('conditions.windAided', {wind})}
        />
      )}
      {highAltitude && (
        <Badge
          tone="accent"
          icon="mountain"
          label={t('conditions.highAltitude', {
            altitude: format.metres(HIGH_ALTITUDE_M),
          })}
        />
      )}
      {atLegalLimitS !== null && (
        <Facts
          facts={[
            [t('conditions.atLimit', {wind}), format.number(atLegalLimitS, 2)],
          ]}
        />
      )}
      <Caption centered>{t('conditions.estimate')}</Caption>
    </>
  );
}
