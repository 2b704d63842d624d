import { useMember } from '../../hooks/useProjectData';
import { Avatar } from '../ui';

/**
 * A member's avatar, or the dashed outline when `userId` is null.
 * @param {{userId: string | null, size?: number, fallbackName?: string}} props `fallbackName` is
 *   used when the user is no longer a member.
 */
export function MemberAvatar({ userId, size, fallbackName }) {
  const member = useMember(userId);
  return <Avatar name={member?.displayName ?? fallbackName} size={size} />;
}
