import { useMember, useMembers } from '../../hooks/useProjectData';
import { PersonAvatar } from '../Members/PersonAvatar';

/**
 * A member's avatar, or the dashed outline when `userId` is null.
 * @param {{userId: string | null, size?: number, fallbackName?: string}} props `fallbackName` is
 *   used when the user is no longer a member.
 */
export function MemberAvatar({ userId, size, fallbackName }) {
  const member = useMember(userId);
  const members = useMembers();
  const person = member ?? { userId, displayName: fallbackName };
  return <PersonAvatar person={person} team={members} size={size} />;
}
