import {useMemo, useRef, useState} from 'react';
import {
  Keyboard,
  type LayoutChangeEvent,
  type ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {shallowEqual} from 'react-redux';
import {type PredictionInput, predictSprint} from '../../athletics/prediction';
import {SPRINT_MODELS} from '../../athletics/types';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Labelled} from '../../components/form/Field';
import {NumberField} from '../../components/form/NumberField';
import {useForm} from '../../components/form/useForm';
import {Body} from '../../components/Frame';
import {Columns} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {routeIcons} from '../../components/routes';
import {SaveBar} from '../../components/SaveBar';
import {Segmented} from '../../components/Segmented';
import {useLanguage} from '../../contexts/LanguageContext';
import {useTheme} from '../../contexts/ThemeContext';
import {space} from '../../theme/metrics';
import {PredictionResult} from './PredictionResult';
import {EMPTY_FORM, predictorSchema} from './predictorForm';

const RACES = [
  {name: 'shorter', distance: 'd1M', time: 't1S'},
  {name: 'longer', distance: 'd2M', time: 't2S'},
] as const;

/** Holds the height of a label, to line a button up with the field beside it. */
const BLANK_LABEL = '\u00a0';

/** The height of the result card, the header and the bars below the body. */
const RESERVED_HEIGHT = 520;

export function PredictorScreen() {
  const {t} = useLanguage();
  const [asked, setAsked] = useState<PredictionInput | null>(null);
  const form = useForm(EMPTY_FORM, predictorSchema, input => {
    Keyboard.dismiss();
    setAsked(input);
  });
  const {parsed} = form;

  // Changing a number takes the result away; changing the model redraws it.
  const isAsked =
    parsed !== null && shallowEqual(parsed, {...asked, model: parsed.model});
  const result = useMemo(() => {
    const prediction = isAsked && predictSprint(parsed);
    if (!prediction || !prediction.ok || !parsed) {
      return null;
    }
    const {paramA, paramB, predictedS} = prediction.value;
    return {...parsed, paramA, paramB, predictedS};
  }, [isAsked, parsed]);

  const scrollView = useRef<ScrollView>(null);
  const {height: windowHeight} = useWindowDimensions();
  const {reducedMotion} = useTheme();

  function scrollToResult({nativeEvent: {layout}}: LayoutChangeEvent) {
    const visibleFormHeight = Math.max(0, windowHeight - RESERVED_HEIGHT);
    const y = Math.max(0, layout.y - visibleFormHeight);
    scrollView.current?.scrollTo({y, animated: !reducedMotion});
  }

  return (
    <>
      <Body ref={scrollView}>
        {RACES.map(({name, distance, time}) => (
          <Columns key={name}>
            <NumberField
              label={t(`predictor.${name}`)}
              unit="m"
              {...form.field(distance)}
            />
            <NumberField
              label={t('common.time')}
              aria-label={t(`predictor.${name}Time`)}
              extraKey="colon"
              {...form.field(time)}
            />
          </Columns>
        ))}
        <Columns>
          <NumberField
            label={t('predictor.target')}
            unit="m"
            onSubmitEditing={form.submit}
            {...form.field('targetM')}
          />
          <Labelled label={BLANK_LABEL}>
            <Button label={t('predictor.predict')} onPress={form.submit} />
          </Labelled>
        </Columns>
        <Segmented
          label={t('predictor.model')}
          choices={SPRINT_MODELS.map(value => ({
            value,
            label: t(`predictor.models.${value}`),
          }))}
          value={form.values.model}
          onChange={model => form.change({model})}
        />
        {isAsked && (
          <View style={styles.result} onLayout={scrollToResult}>
            {result ? (
              <PredictionResult record={result} />
            ) : (
              <Notice look="danger" message={t('predictor.inconsistent')} />
            )}
          </View>
        )}
        {!result && (
          <EmptyState
            icon={routeIcons.predictor}
            message={isAsked ? t('predictor.checkTimes') : t('predictor.empty')}
          />
        )}
      </Body>
      <SaveBar
        result={result}
        toEntry={(fields, stamp) => ({
          kind: 'prediction',
          record: {...stamp, ...fields},
        })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  result: {gap: space.md},
});
