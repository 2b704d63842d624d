import { validateEmail, validateName, validatePassword } from '../../../src/domain/validation';
import { buildUser } from '../../builders';
import { listRecords } from '../database';
import { HttpError, requireValid } from '../HttpError';
import { createCode, issueToken } from '../tokens';

const normalizeEmail = (email) => email.trim().toLowerCase();
const findUser = (db, email) =>
  listRecords(db.users, (user) => user.email === normalizeEmail(email))[0];

export const publicRoutes = {
  'GET /health': () => ({ body: { status: 'ok' } }),

  'POST /auth/signup'(request) {
    const { db, body } = request;
    const email = normalizeEmail(body.email);
    const displayName = body.displayName ?? email.split('@')[0];
    requireValid('email', !validateEmail(email));
    requireValid('password', !validatePassword(body.password));
    requireValid('displayName', !validateName(displayName));
    if (findUser(db, email)) throw new HttpError(409, 'email_taken', { field: 'email' });
    const user = buildUser({ email, displayName: displayName.trim() });
    db.users.set(user.id, user);
    db.passwordsByUserId.set(user.id, body.password);
    return { status: 201, body: { token: issueToken(request, user.id), user } };
  },

  'POST /auth/login'(request) {
    const { db, body } = request;
    const user = findUser(db, body.email);
    if (!user || db.passwordsByUserId.get(user.id) !== body.password) {
      throw new HttpError(401, 'invalid_credentials');
    }
    return { body: { token: issueToken(request, user.id), user } };
  },

  'POST /auth/password-reset'({ db, body }) {
    const user = findUser(db, body.email);
    if (user) db.resetCodesByUserId.set(user.id, createCode());
    return { status: 202, body: { isEmailEnabled: db.isEmailEnabled } };
  },

  'POST /auth/password-reset/confirm'(request) {
    const { db, body } = request;
    const user = findUser(db, body.email);
    if (db.resetCodesByUserId.get(user?.id) !== body.code) {
      throw new HttpError(422, 'invalid_code', { field: 'code' });
    }
    db.resetCodesByUserId.delete(user.id);
    db.passwordsByUserId.set(user.id, body.password);
    return { body: { token: issueToken(request, user.id), user } };
  },
};

export const authRoutes = {
  'POST /auth/refresh'(request) {
    const { user, sessionId } = request;
    return { body: { token: issueToken(request, user.id, sessionId), user } };
  },

  'POST /auth/logout'({ db, sessionId }) {
    db.sessions.delete(sessionId);
    return { status: 204 };
  },
};
