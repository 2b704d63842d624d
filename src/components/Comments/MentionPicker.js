import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '../../theme';
import { MemberAvatar } from '../Item/MemberAvatar';
import { Text, Touchable, useIsNarrowerThan } from '../ui';

// Half a row shows that the list scrolls.
const VISIBLE_ROW_COUNT = 3.5;
const MAX_SUGGESTION_COUNT = 20;
// With less room for text than this, the role would cut the name short.
const ROLE_MIN_WIDTH = 320;

/** @param {{members: object[], onPick: (member: object) => void}} props */
export function MentionPicker({ members, onPick }) {
  const { t } = useTranslation('comments');
  const styles = useStyles();
  const hasRoles = !useIsNarrowerThan(ROLE_MIN_WIDTH);
  if (members.length === 0) return null;

  return (
    <View style={styles.card}>
      <ScrollView keyboardShouldPersistTaps="always">
        {members.slice(0, MAX_SUGGESTION_COUNT).map((member) => (
          <Touchable
            key={member.userId}
            label={t('composer.mention', { name: member.displayName })}
            onPress={() => onPick(member)}
            style={styles.row}>
            <MemberAvatar userId={member.userId} size={28} />
            <Text weight="bold" numberOfLines={1} style={styles.name}>
              {member.displayName}
            </Text>
            {hasRoles && (
              <Text variant="metadata" color="secondaryText">
                {t(`common:role.${member.role}`)}
              </Text>
            )}
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    flexShrink: 1,
    maxWidth: sizes.contentWidth,
    maxHeight: sizes.touchTarget * VISIBLE_ROW_COUNT,
    marginHorizontal: spacing.screen + sizes.pill,
    marginBottom: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.lifted,
    overflow: 'hidden',
  },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  name: { flexShrink: 1 },
}));
