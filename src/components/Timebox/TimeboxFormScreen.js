import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '../Form/useDiscardGuard';
import { Button, FormScreen, InlineError, TextField } from '../ui';

/**
 * The frame of Sprint Form and Release Form: the name, `children`, and the button that saves once.
 * @param {object} props Also takes the props of ScreenHeader.
 * @param {'sprint' | 'release'} props.namespace
 * @param {boolean} props.isNew
 * @param {object} props.form The result of `useSprintForm` or `useReleaseForm`.
 * @param {(form: object) => void} props.onSave
 * @param {import('react').ReactNode} props.children The other fields.
 */
export function TimeboxFormScreen({ namespace, isNew, form, onSave, children, ...headerProps }) {
  const { t } = useTranslation(namespace);
  const navigation = useNavigation();
  const saveOnce = useDiscardGuard(form.hasChanges);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function handleSubmit() {
    setIsSubmitted(true);
    if (form.isValid) saveOnce(() => onSave(form));
  }

  return (
    <FormScreen onBack={() => navigation.goBack()} {...headerProps}>
      <TextField
        label={t('form.name')}
        value={form.values.name}
        error={isSubmitted ? form.errors.name : null}
        autoComplete="off"
        returnKeyType="done"
        onChangeText={(name) => form.updateValues({ name })}
      />
      {children}
      <InlineError message={form.errors.record} />
      <Button label={t(isNew ? 'form.create' : 'common:save')} onPress={handleSubmit} />
    </FormScreen>
  );
}
