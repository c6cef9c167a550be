import {type PropsWithChildren, useState} from 'react';
import {v4 as uuid} from 'uuid';
import {mixed, object, string} from 'yup';
import {isBlank} from '../../athletics/typedText';
import type {Sex} from '../../athletics/types';
import {useLanguage, type Wording} from '../../contexts/LanguageContext';
import {useLogbook, useLogbookPart} from '../../contexts/LogbookContext';
import {
  type Athlete,
  MAX_NAME_LENGTH,
  nameLength,
} from '../../tasks/records/schemas';
import {Button} from '../Button';
import {DialogBar, DialogBody} from '../Dialog';
import {Field} from '../form/Field';
import {useForm} from '../form/useForm';
import {Notice} from '../Notice';
import {SexSwitch} from '../Segmented';
import {Text} from '../Text';

const normalizeName = (name: string) =>
  isBlank(name) ? '' : name.normalize().trim().replace(/\s+/g, ' ');

const schemaFor = ({t, format}: Wording) =>
  object({
    name: string()
      .transform(normalizeName)
      .required(t('athletes.nameMissing'))
      .test({
        message: t('athletes.nameTooLong', {
          max: format.number(MAX_NAME_LENGTH),
        }),
        test: name => nameLength(name) <= MAX_NAME_LENGTH,
      }),
    sex: mixed<Sex>().required(),
  });

interface Props {
  /** The athlete to edit, or what a new one starts from. */
  athlete?: Partial<Athlete>;
  message?: string;
  onSaved(athlete: Athlete): void;
}

/** The body of a dialog that adds or edits an athlete. */
export function AthleteForm({
  athlete,
  message,
  onSaved,
  children,
}: PropsWithChildren<Props>) {
  const {t} = useLanguage();
  const logbook = useLogbook();
  const [failed, setFailed] = useState(false);
  // Fixed for the life of the form, so that a double tap adds one athlete.
  const [identity] = useState(() => ({
    id: athlete?.id ?? uuid(),
    createdAt: athlete?.createdAt ?? new Date().toISOString(),
  }));
  const form = useForm(
    {name: athlete?.name ?? '', sex: athlete?.sex ?? 'M'},
    schemaFor,
    parsed => {
      const saved = {...identity, ...parsed};
      return logbook.saveAthlete(saved).then(
        () => onSaved(saved),
        () => setFailed(true),
      );
    },
  );
  const typedName = form.parsed?.name.toLowerCase();
  const hasNamesake = useLogbookPart('athletes').some(
    ({id, name}) => id !== identity.id && name.toLowerCase() === typedName,
  );

  return (
    <>
      <DialogBody>
        {message && <Text tone="muted">{message}</Text>}
        <Field
          autoFocus
          autoCapitalize="words"
          label={t('athletes.name')}
          {...form.field('name')}
        />
        {hasNamesake && <Notice message={t('athletes.duplicate')} />}
        <SexSwitch
          value={form.values.sex}
          onChange={sex => form.change({sex})}
        />
        {failed && <Notice look="danger" message={t('save.failed')} />}
      </DialogBody>
      <DialogBar>
        <Button label={t('common.save')} onPress={form.submit} />
        {children}
      </DialogBar>
    </>
  );
}
