import { useNavigation } from '@react-navigation/native';

import { useIsOnline } from '../../hooks/useSyncState';
import { Button, FormScreen, InlineError } from '../ui';
import { OfflineHint } from './OfflineHint';
import { useDiscardGuard } from './useDiscardGuard';

/**
 * The frame of a form that needs a connection. Leaving with typed text asks first, unless the text
 * only confirms a deletion.
 * @param {object} props Also takes the props of ScreenHeader.
 * @param {ReturnType<typeof import('../../hooks/useRequestForm').useRequestForm>} props.form
 * @param {string} props.submitLabel
 * @param {boolean} [props.isDestructive]
 * @param {import('react').ReactNode} props.children The fields.
 */
export function RequestFormScreen({ form, submitLabel, isDestructive, children, ...headerProps }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  useDiscardGuard(form.hasChanges && !form.isSubmitting && !isDestructive);

  return (
    <FormScreen onBack={() => navigation.goBack()} {...headerProps}>
      {children}
      <InlineError message={form.formError} />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={submitLabel}
        isLoading={form.isSubmitting}
        isDisabled={!isOnline}
        onPress={form.submit}
      />
      <OfflineHint />
    </FormScreen>
  );
}
