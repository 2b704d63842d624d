import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Button } from '../ui';
import { useOpenSprintForm } from './useOpenSprintForm';

/** The "New sprint" link of a sheet. Its props are the params of Sprint Form. */
export function NewSprintButton(formParams) {
  const { t } = useTranslation('sprint');
  const openSprintForm = useOpenSprintForm();
  return (
    <Button
      variant="link"
      icon="plus"
      label={t('newSprint')}
      onPress={() => openSprintForm(formParams)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'flex-start', paddingHorizontal: spacing.md },
});
