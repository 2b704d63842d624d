import { jwtDecode } from 'jwt-decode';
import { createId } from '../builders';

const TOKEN_LIFETIME_SECONDS = 30 * 24 * 60 * 60;

const encodePart = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');

/** Returns a new invite code or password reset code. */
export const createCode = () => `AAAA-${createId().slice(-12).match(/.{4}/g).join('-')}`;

/** Returns an unsigned JWT for a new session, or for `sessionId`. */
export function issueToken({ db, clock }, userId, sessionId = createId()) {
  db.sessions.set(sessionId, userId);
  const iat = Math.floor(clock.now() / 1000);
  const claims = { sub: userId, sid: sessionId, iat, exp: iat + TOKEN_LIFETIME_SECONDS };
  return `${encodePart({ alg: 'none' })}.${encodePart(claims)}.fake`;
}

/** Returns `{user, sessionId}`, or null for a token that is malformed, expired or revoked. */
export function findSession({ db, clock }, token) {
  try {
    const { sub, sid, exp } = jwtDecode(token);
    const isValid = db.sessions.get(sid) === sub && exp * 1000 > clock.now();
    return isValid ? { user: db.users.get(sub), sessionId: sid } : null;
  } catch {
    return null;
  }
}
