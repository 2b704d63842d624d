import { useState } from 'react';

const trimText = (value) => (typeof value === 'string' ? value.trim() : value);

/**
 * Holds a form's values. `fields` are the trimmed values, and `changes` those of them that differ
 * from the initial ones.
 * @param {() => object} getInitialValues
 */
export function useFormValues(getInitialValues) {
  const [initialValues] = useState(getInitialValues);
  const [values, setValues] = useState(initialValues);
  const entries = Object.entries(values).map(([field, value]) => [field, trimText(value)]);
  const changedEntries = entries.filter(([field, value]) => value !== initialValues[field]);
  return {
    values,
    updateValues: (update) => setValues((current) => ({ ...current, ...update })),
    fields: Object.fromEntries(entries),
    changes: Object.fromEntries(changedEntries),
    hasChanges: changedEntries.length > 0,
  };
}
