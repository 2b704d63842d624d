// Each validator returns null, or a key under `validation` in the common translations.

/** Lengths in Unicode code points, equal to the server's. */
export const LIMITS = {
  title: 200,
  description: 20000,
  comment: 5000,
  name: 100,
  goal: 200,
  email: 254,
  passwordMin: 8,
  passwordMax: 128,
  sprintDays: { min: 2, max: 366 },
  releaseDays: { min: 1, max: 3650 },
};

// PostgreSQL refuses NUL, and a lone surrogate has no UTF-8 encoding.
const INVALID_CHARACTER = /[\0\uD800-\uDFFF]/u;

function countCodePoints(text) {
  return Array.from(text).length;
}

function validateText(text, maxLength, tooLongKey) {
  // A code point is at most two code units, so very long input is refused without a scan.
  if (text.length > maxLength * 2 || countCodePoints(text) > maxLength) return tooLongKey;
  return INVALID_CHARACTER.test(text) ? 'invalidCharacter' : null;
}

function validateRequiredText(text, maxLength, tooLongKey) {
  const trimmedText = text.trim();
  return trimmedText === '' ? 'required' : validateText(trimmedText, maxLength, tooLongKey);
}

export function validateTitle(title) {
  return validateRequiredText(title, LIMITS.title, 'titleTooLong');
}

export function validateName(name) {
  return validateRequiredText(name, LIMITS.name, 'nameTooLong');
}

export function validateDescription(description) {
  return validateText(description, LIMITS.description, 'descriptionTooLong');
}

/** Empty text is valid, because a comment can consist of files. */
export function validateComment(body) {
  return validateText(body.trim(), LIMITS.comment, 'commentTooLong');
}

export function validateGoal(goal) {
  return validateText(goal, LIMITS.goal, 'goalTooLong');
}

export function validateEmail(email) {
  const error = validateRequiredText(email, LIMITS.email, 'invalidEmail');
  return error ?? (/^[^\s@]+@[^\s@]+$/.test(email.trim()) ? null : 'invalidEmail');
}

export function validatePassword(password) {
  if (password === '') return 'required';
  const error = validateText(password, LIMITS.passwordMax, 'passwordTooLong');
  return error ?? (countCodePoints(password) < LIMITS.passwordMin ? 'passwordTooShort' : null);
}

/** A code or an existing password. Only the server can say that one is wrong. */
export function validateSecret(secret) {
  return secret === '' ? 'required' : null;
}

export function validateProjectKey(key) {
  if (key === '') return 'required';
  return /^[A-Z]{2,6}$/.test(key) ? null : 'invalidProjectKey';
}
