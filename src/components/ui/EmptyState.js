import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/**
 * Fills its parent. In a list, give the content container `flexGrow: 1`.
 * @param {object} props
 * @param {string} props.icon
 * @param {string} props.title
 * @param {string} props.message
 * @param {{label: string, icon?: string, onPress: () => void}} [props.action] Props of a Button.
 * @param {import('react').ReactNode} [props.children] Drawn under the action.
 */
export function EmptyState({ icon, title, message, action, children }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.circle}>
        <Icon name={icon} size={38} color="accent" />
      </View>
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      <Text color="secondaryText" style={styles.text}>
        {message}
      </Text>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

/** @param {{title?: string, message: string, onRetry: () => void}} props */
export function ErrorState({ title, message, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-triangle"
      title={title ?? t('errorTitle')}
      message={message}
      action={{ label: t('retry'), icon: 'refresh-cw', onPress: onRetry }}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
    paddingBottom: sizes.fabClearance,
  },
  circle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.fill,
  },
  text: { maxWidth: 300, textAlign: 'center' },
  action: { marginTop: spacing.md },
}));
