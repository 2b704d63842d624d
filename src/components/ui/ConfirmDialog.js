import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { createStyles, radius, spacing } from '../../theme';
import { Button } from './Button';
import { Text } from './Text';
import { useBackHandler } from './useBackHandler';

/**
 * The dialog behind `confirm`.
 * @param {{title: string, message: string, confirmLabel: string, isDestructive?: boolean,
 *   onResult: (isConfirmed: boolean) => void}} props
 */
export function ConfirmDialog({ title, message, confirmLabel, isDestructive, onResult }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const handleCancel = () => onResult(false);
  useBackHandler(true, handleCancel);
  return (
    <View onAccessibilityEscape={handleCancel} style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View role="alertdialog" aria-modal style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.texts}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="secondaryText">{message}</Text>
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            label={t('cancel')}
            onPress={handleCancel}
            style={styles.button}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onResult(true)}
            style={styles.button}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '80%',
    gap: spacing.xl,
    padding: spacing.xxl,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.lifted,
  },
  texts: { gap: spacing.sm },
  // Stacked buttons put Cancel last, as on both platforms.
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
}));
