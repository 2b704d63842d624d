import {
  validateDescription,
  validateEmail,
  validateName,
  validatePassword,
  validateProjectKey,
  validateTitle,
} from './validation';

it.each([
  ['a blank title', validateTitle, '  ', 'required'],
  ['a title of 201 characters', validateTitle, 'a'.repeat(201), 'titleTooLong'],
  ['a title with NUL', validateTitle, 'a\0b', 'invalidCharacter'],
  ['a title with half a surrogate pair', validateTitle, 'a\uD83D', 'invalidCharacter'],
  ['a name of 101 characters', validateName, 'a'.repeat(101), 'nameTooLong'],
  ['a long description', validateDescription, 'a'.repeat(20001), 'descriptionTooLong'],
  ['an email without "@"', validateEmail, 'sam.example.com', 'invalidEmail'],
  ['a password of 7 characters', validatePassword, '1234567', 'passwordTooShort'],
  ['a password of 129 characters', validatePassword, 'a'.repeat(129), 'passwordTooLong'],
  ['a one-letter key', validateProjectKey, 'W', 'invalidProjectKey'],
  ['a lower case key', validateProjectKey, 'web', 'invalidProjectKey'],
])('refuses %s', (_, validate, value, expected) => {
  expect(validate(value)).toBe(expected);
});

it.each([
  ['a title of 200 emoji', validateTitle, '😀'.repeat(200)],
  ['an empty description', validateDescription, ''],
  ['an email with surrounding spaces', validateEmail, ' sam@example.com '],
  ['a password of 8 characters', validatePassword, '12345678'],
  ['a key of 6 letters', validateProjectKey, 'ABCDEF'],
])('accepts %s', (_, validate, value) => {
  expect(validate(value)).toBeNull();
});
