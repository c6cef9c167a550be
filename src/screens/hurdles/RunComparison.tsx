import {compareRun} from '../../athletics/hurdleRun';
import {HURDLE_COUNT, type HurdlePlan} from '../../athletics/hurdles';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {Table} from '../../components/Table';
import {Caption, Text} from '../../components/Text';
import {useLanguage} from '../../contexts/LanguageContext';
import {pointName} from './hurdleForm';

interface Props {
  plan: HurdlePlan;
  actualS: readonly (number | null)[];
}

export function RunComparison({plan, actualS}: Props) {
  const wording = useLanguage();
  const {t, format} = wording;
  const run = compareRun(plan, actualS);
  if (!run.ok) {
    return null;
  }
  const {marks, brokeAt} = run.value;
  const taken = marks.flatMap((mark, index) => {
    const timeS = actualS[index];
    return mark && timeS ? {...mark, timeS, point: index + 1} : [];
  });
  const gap = (gapS: number) => (
    <Text variant="label" tone={gapS > 0 ? 'danger' : 'success'}>
      {format.signed(gapS, 2)}
    </Text>
  );

  return (
    <>
      {brokeAt ? (
        <Notice
          message={t('hurdles.rhythmBroke', {
            from: pointName(wording, brokeAt.from),
            to: pointName(wording, brokeAt.to),
            loss: format.seconds(marks[brokeAt.to - 1]?.segmentGapS ?? 0),
          })}
        />
      ) : (
        <Notice look="info" icon="check" message={t('hurdles.rhythmHeld')} />
      )}
      <Card>
        <Table
          items={taken}
          columns={[
            {
              title: t('hurdles.hurdle'),
              flex: 1.15,
              renderCell: ({point}) =>
                point > HURDLE_COUNT
                  ? t('hurdles.finish')
                  : format.number(point),
            },
            {
              title: t('common.time'),
              renderCell: ({timeS}) => format.number(timeS, 2),
            },
            {
              title: t('hurdles.split'),
              renderCell: mark => gap(mark.segmentGapS),
            },
            {
              title: t('hurdles.total'),
              flex: 1.15,
              renderCell: mark => gap(mark.gapS),
            },
          ]}
        />
        <Caption>{t('hurdles.gapHint')}</Caption>
      </Card>
    </>
  );
}
