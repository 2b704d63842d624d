import { useTranslation } from 'react-i18next';

import { validateName } from '../../domain/validation';
import { useRequestForm } from '../../hooks/useRequestForm';
import { RequestFormScreen } from '../Form/RequestFormScreen';
import { useFinishForm } from '../Form/useFinishForm';
import { TextField } from '../ui';

/**
 * A screen that edits one name.
 * @param {object} props Also takes the props of TextField.
 * @param {string} props.title
 * @param {string} [props.name] The current name.
 * @param {(name: string) => Promise<unknown>} props.onSave
 */
export function NameForm({ title, name = '', onSave, ...fieldProps }) {
  const { t } = useTranslation('settings');
  const finishForm = useFinishForm();
  const form = useRequestForm({
    initialValues: { name },
    validators: { name: validateName },
    async onSubmit(values) {
      await onSave(values.name.trim());
      finishForm(t('nameSaved'));
    },
  });

  return (
    <RequestFormScreen form={form} title={title} submitLabel={t('common:save')}>
      <TextField autoFocus label={t('name')} {...fieldProps} {...form.getFieldProps('name')} />
    </RequestFormScreen>
  );
}
