import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSessionState } from '../../hooks/useSession';
import { createStyles, radius, sizes, spacing } from '../../theme';
import { Icon, Text, Touchable, useIsNarrowerThan } from '../ui';
import { SectionHeading } from './SectionHeading';

const ICONS_BY_APPEARANCE = { system: 'smartphone', light: 'sun', dark: 'moon' };
// Below this width, an option cannot hold its icon beside its label.
const INLINE_ICON_MIN_WIDTH = 280;

export function AppearancePicker() {
  const { t } = useTranslation('settings', { keyPrefix: 'appearance' });
  const styles = useStyles();
  const isStacked = useIsNarrowerThan(INLINE_ICON_MIN_WIDTH);
  const appearance = useSessionState((state) => state.appearance);
  const setAppearance = useSessionState((state) => state.setAppearance);

  return (
    <>
      <SectionHeading title={t('title')} />
      <View role="radiogroup" aria-label={t('title')} style={styles.group}>
        {Object.entries(ICONS_BY_APPEARANCE).map(([value, icon]) => {
          const isSelected = value === appearance;
          const color = isSelected ? 'onPrimary' : 'text';
          return (
            <Touchable
              key={value}
              role="radio"
              label={t(value)}
              aria-checked={isSelected}
              onPress={() => setAppearance(value)}
              style={[styles.option, isStacked && styles.stacked, isSelected && styles.selected]}>
              <Icon name={icon} size={16} color={color} />
              <Text variant="control" color={color}>
                {t(value)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  option: {
    flexGrow: 1,
    minWidth: '33%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card - spacing.xs,
  },
  stacked: { flexDirection: 'column', gap: 0, paddingVertical: spacing.sm },
  selected: { backgroundColor: colors.primary },
}));
