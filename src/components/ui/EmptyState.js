import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const MAX_TEXT_WIDTH = 300;

/**
 * Fills its parent. In a list, give the content container `flexGrow: 1`.
 * @param {object} props
 * @param {string} props.icon
 * @param {string} props.title
 * @param {string} props.message
 * @param {{label: string, icon?: string, onPress: () => void}} [props.action] Props of a Button.
 * @param {boolean} [props.isScrollable] Pass it outside a list, where large text would overflow.
 * @param {import('react').ReactNode} [props.children] Drawn under the action.
 */
export function EmptyState({ icon, title, message, action, isScrollable, children }) {
  const styles = useStyles();
  const textStyle = [styles.text, { maxWidth: MAX_TEXT_WIDTH * useWindowDimensions().fontScale }];
  const content = (
    <View style={styles.container}>
      <View style={styles.circle}>
        <Icon name={icon} size={38} color="accent" />
      </View>
      <Text role="heading" variant="title" style={textStyle}>
        {title}
      </Text>
      <Text color="secondaryText" style={textStyle}>
        {message}
      </Text>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
  if (!isScrollable) return content;
  return <ScrollView contentContainerStyle={styles.scrollContent}>{content}</ScrollView>;
}

/** @param {{title?: string, message: string, onRetry: () => void, isScrollable?: boolean}} props */
export function ErrorState({ title, message, onRetry, isScrollable }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      isScrollable={isScrollable}
      icon="alert-triangle"
      title={title ?? t('errorTitle')}
      message={message}
      action={{ label: t('retry'), icon: 'refresh-cw', onPress: onRetry }}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrollContent: { flexGrow: 1 },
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
  text: { textAlign: 'center' },
  action: { marginTop: spacing.md },
}));
