import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

/**
 * @param {object} props
 * @param {{storyCount: number, isExpanded: boolean}} props.group
 * @param {number} props.height
 * @param {(isExpanded: boolean) => void} props.onToggle
 */
export function DoneGroupHeader({ group: { storyCount, isExpanded }, height, onToggle }) {
  const { t } = useTranslation('backlog');
  const label = t('doneGroup', { count: storyCount });
  return (
    <Touchable
      label={label}
      aria-expanded={isExpanded}
      onPress={() => onToggle(!isExpanded)}
      style={[styles.header, { height }]}>
      <Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} size={18} color="secondaryText" />
      <Text variant="label" color="secondaryText">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
});
