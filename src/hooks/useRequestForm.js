import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from './useErrorMessage';

const FIELDS_BY_ERROR_CODE = { invalid_credentials: 'password', email_taken: 'email' };

/**
 * The state of a form of text fields that is submitted to the server. A failure keeps the values,
 * and appears beside the field that it names or else as `formError`.
 * @param {object} options
 * @param {Record<string, string>} options.initialValues
 * @param {Record<string, (value: string) => string | null>} options.validators By field, in screen
 *   order. Each returns `null` or a key under `validation` in the translations.
 * @param {(values: Record<string, string>) => Promise<void>} options.onSubmit
 * @param {string} [options.namespace] Translations that add keys to the common `validation`.
 */
export function useRequestForm({ initialValues, validators, onSubmit, namespace = 'common' }) {
  const { t } = useTranslation(namespace);
  const getErrorMessage = useErrorMessage();
  const [startValues] = useState(initialValues);
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState({});
  const [isSubmitting, setIsSubmitting] = useState(false);
  const inputs = useRef({});

  const focusField = (field) => inputs.current[field]?.focus();

  function setValue(field, value) {
    setValues((current) => ({ ...current, [field]: value }));
    setErrors((current) => ({ ...current, [field]: null, form: null }));
  }

  function findInvalidFields() {
    return Object.entries(validators)
      .map(([field, validate]) => [field, validate(values[field])])
      .filter(([, key]) => key !== null)
      .map(([field, key]) => [field, t([`validation.${key}`, `common:validation.${key}`])]);
  }

  async function submit() {
    if (isSubmitting) return;
    const invalidFields = findInvalidFields();
    setErrors(Object.fromEntries(invalidFields));
    if (invalidFields.length > 0) {
      focusField(invalidFields[0][0]);
      return;
    }

    setIsSubmitting(true);
    try {
      await onSubmit(values);
    } catch (error) {
      const field = FIELDS_BY_ERROR_CODE[error.code] ?? error.field;
      setErrors({ [field in values ? field : 'form']: getErrorMessage(error) });
    } finally {
      setIsSubmitting(false);
    }
  }

  /** Returns the props of the field's TextField. Return moves to the next field, or submits. */
  function getFieldProps(field) {
    const fields = Object.keys(validators);
    const nextField = fields[fields.indexOf(field) + 1];
    return {
      ref: (input) => {
        inputs.current[field] = input;
      },
      value: values[field],
      error: errors[field],
      onChangeText: (value) => setValue(field, value),
      returnKeyType: nextField ? 'next' : 'go',
      submitBehavior: 'submit',
      onSubmitEditing: nextField ? () => focusField(nextField) : submit,
    };
  }

  const hasChanges = Object.keys(values).some(
    (field) => values[field].trim() !== startValues[field].trim()
  );

  return {
    values,
    hasChanges,
    formError: errors.form,
    isSubmitting,
    setValue,
    getFieldProps,
    submit,
  };
}
