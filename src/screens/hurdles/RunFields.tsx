import {Card} from '../../components/Card';
import {FieldError} from '../../components/form/Field';
import {NumberField} from '../../components/form/NumberField';
import type {FieldState} from '../../components/form/useForm';
import {Columns} from '../../components/layout';
import {Caption} from '../../components/Text';
import {useLanguage} from '../../contexts/LanguageContext';
import {NO_RUN, pointName} from './hurdleForm';

const PER_LINE = 3;

export function RunFields({field}: {field(path: string): FieldState}) {
  const wording = useLanguage();
  const {t} = wording;
  const fields = NO_RUN.map((_, index) => ({
    label: pointName(wording, index + 1),
    ...field(`actualS[${index}]`),
  }));
  const lines = fields.flatMap((_, index) =>
    index % PER_LINE === 0 ? [fields.slice(index, index + PER_LINE)] : [],
  );

  return (
    <Card title={t('hurdles.run')}>
      <Caption>{t('hurdles.runHint')}</Caption>
      {lines.flatMap((line, index) => [
        <Columns key={index}>
          {line.map(({error, ...input}) => (
            <NumberField
              key={input.label}
              invalid={Boolean(error)}
              {...input}
            />
          ))}
        </Columns>,
        // The fields are too narrow for a sentence, so errors go under the line.
        ...line.map(
          ({label, error}) =>
            error && (
              <FieldError key={label}>
                {t('common.labelled', {label, value: error})}
              </FieldError>
            ),
        ),
      ])}
    </Card>
  );
}
