import {getIn, useFormik} from 'formik';
import {useMemo} from 'react';
import {type Schema, ValidationError} from 'yup';
import {useLanguage, type Wording} from '../../contexts/LanguageContext';

/** The name of a yup test whose error waits until the field is left. */
export const UNFINISHED = 'unfinished';

const WAITING = [UNFINISHED, 'optionality', 'required'];

function check<Parsed>(schema: Schema<Parsed>, values: object) {
  try {
    const parsed = schema.validateSync(values, {abortEarly: false}) as Parsed;
    return {parsed, errors: []};
  } catch (error) {
    if (error instanceof ValidationError) {
      return {parsed: null, errors: error.inner};
    }
    throw error;
  }
}

/**
 * Formik holds what was typed. Yup reads it during the same render, not after
 * it as formik would, so no result can outlive the input that it came from.
 */
export function useForm<Values extends object, Parsed>(
  initialValues: Values,
  schemaFor: (wording: Wording, values: Values) => Schema<Parsed>,
  onSubmit?: (parsed: Parsed) => unknown,
) {
  const wording = useLanguage();
  const formik = useFormik({
    initialValues,
    validateOnChange: false,
    validateOnBlur: false,
    onSubmit: async (): Promise<unknown> => parsed && onSubmit?.(parsed),
  });
  const {values, touched} = formik;
  const {parsed, errors} = useMemo(
    () => check(schemaFor(wording, values), values),
    [schemaFor, wording, values],
  );

  function errorAt(path: string) {
    const error = errors.find(found => found.path === path);
    const waits = WAITING.includes(error?.type ?? '') && !getIn(touched, path);
    return waits ? undefined : error?.message;
  }

  return {
    values,
    parsed,
    submit: formik.submitForm,
    change: (patch: Partial<Values>) =>
      formik.setValues(before => ({...before, ...patch})),
    field: (path: string) => ({
      value: getIn(values, path) as string,
      error: errorAt(path),
      onChangeText(text: string) {
        formik.setFieldValue(path, text);
        formik.setFieldTouched(path, false);
      },
      onBlur() {
        if (getIn(values, path) !== '') {
          formik.setFieldTouched(path, true);
        }
      },
    }),
  };
}

export type FieldState = ReturnType<ReturnType<typeof useForm>['field']>;
