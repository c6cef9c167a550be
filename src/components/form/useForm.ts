import {weakMapMemoize} from '@reduxjs/toolkit';
import {getIn, useFormik} from 'formik';
import {useCallback, useMemo} from 'react';
import {type Schema, ValidationError} from 'yup';
import {useLanguage, type Wording} from '../../contexts/LanguageContext';

/** The name of a yup test whose error waits until the field is left. */
export const UNFINISHED = 'unfinished';

const DEFERRED_ERROR_TYPES = [UNFINISHED, 'optionality', 'required'];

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
  const {values, touched, submitCount} = formik;
  const {setValues, setFieldValue, setFieldTouched} = formik;
  const {parsed, errors} = useMemo(
    () => check(schemaFor(wording, values), values),
    [schemaFor, wording, values],
  );

  function getFieldError(path: string) {
    const error = errors.find(found => found.path === path);
    // Leaving a field empty is not an error until the form is submitted.
    const isFinal =
      getIn(touched, path) && (getIn(values, path) !== '' || submitCount > 0);
    const isDeferred =
      DEFERRED_ERROR_TYPES.includes(error?.type ?? '') && !isFinal;
    return isDeferred ? undefined : error?.message;
  }

  // Stable handlers let memoized controls skip keystrokes in other fields.
  const change = useCallback(
    (patch: Partial<Values>) => setValues(before => ({...before, ...patch})),
    [setValues],
  );
  const getFieldHandlers = useMemo(
    () =>
      weakMapMemoize((path: string) => ({
        onChangeText(text: string) {
          setFieldValue(path, text);
          setFieldTouched(path, false);
        },
        onBlur() {
          setFieldTouched(path, true);
        },
      })),
    [setFieldValue, setFieldTouched],
  );

  return {
    values,
    parsed,
    submit: formik.submitForm,
    change,
    setValues,
    field: (path: string) => ({
      value: getIn(values, path) as string,
      error: getFieldError(path),
      ...getFieldHandlers(path),
    }),
  };
}

export type FieldState = ReturnType<ReturnType<typeof useForm>['field']>;
