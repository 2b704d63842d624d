import { useNavigation } from '@react-navigation/native';

import { useDiscardGuard } from '../Form/useDiscardGuard';
import { Button, FormScreen, InlineError } from '../ui';

/**
 * The frame of a form that creates a record on the server. Leaving with typed text asks first.
 * @param {object} props Also takes the props of ScreenHeader.
 * @param {ReturnType<typeof import('../../hooks/useRequestForm').useRequestForm>} props.form
 * @param {string} props.submitLabel
 * @param {import('react').ReactNode} props.children The fields.
 */
export function CreateFormScreen({ form, submitLabel, children, ...headerProps }) {
  const navigation = useNavigation();
  const hasText = Object.values(form.values).some((value) => value.trim() !== '');
  useDiscardGuard(hasText && !form.isSubmitting);

  return (
    <FormScreen onBack={() => navigation.goBack()} {...headerProps}>
      {children}
      <InlineError message={form.formError} />
      <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submit} />
    </FormScreen>
  );
}
