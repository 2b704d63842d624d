import { View } from 'react-native';

import { useProfile } from '../../hooks/useAccount';
import { useMembers } from '../../hooks/useProjectData';
import { createStyles, radius } from '../../theme';
import { PersonAvatar } from '../Members/PersonAvatar';
import { Banner, Text } from '../ui';

const MAX_FONT_SCALE = 1.5;

export function ProfileBanner() {
  const styles = useStyles();
  const profile = useProfile();
  const members = useMembers();
  return (
    <Banner>
      <View style={styles.ring}>
        <PersonAvatar person={profile} team={members} size={56} />
      </View>
      <View style={styles.texts}>
        <Text
          variant="title"
          color="onBanner"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          numberOfLines={2}>
          {profile.displayName}
        </Text>
        <Text
          variant="smallCard"
          color="onBanner"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          numberOfLines={2}>
          {profile.email}
        </Text>
      </View>
    </Banner>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ring: { padding: 3, borderRadius: radius.round, backgroundColor: colors.card },
  texts: { flex: 1 },
}));
