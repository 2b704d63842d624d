import { assignColorIndexes, getDefaultColorIndex } from '../../domain/members';
import { useApi } from '../../hooks/useApi';
import { useTheme } from '../../theme';
import { Avatar } from '../ui';

// Every card on a board has an avatar, so the colors are assigned once per member list.
const colorIndexesByTeam = new WeakMap();

function getColorIndex({ userId, displayName }, team, colorCount) {
  if (!colorIndexesByTeam.has(team)) {
    colorIndexesByTeam.set(team, assignColorIndexes(team, colorCount));
  }
  return colorIndexesByTeam.get(team).get(userId) ?? getDefaultColorIndex(displayName, colorCount);
}

/**
 * A person's photo, or their initials on a color that differs from their teammates'.
 * @param {object} props
 * @param {{userId: string | null, displayName?: string, avatarUrl?: string | null}} props.person
 * @param {object[]} props.team The workspace's members in name order. It need not hold `person`.
 * @param {number} [props.size]
 */
export function PersonAvatar({ person, team, size }) {
  const { baseUrl } = useApi();
  const { colors } = useTheme();
  const { displayName, avatarUrl } = person;
  return (
    <Avatar
      name={displayName}
      size={size}
      colorIndex={displayName ? getColorIndex(person, team, colors.avatars.length) : undefined}
      imageSource={avatarUrl ? { uri: `${baseUrl}${avatarUrl}` } : null}
    />
  );
}
