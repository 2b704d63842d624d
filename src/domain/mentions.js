import { getFirstName } from './names';
import { foldText } from './textMatch';
import { LIMITS } from './validation';

/** @typedef {{userId: string, displayName: string}} Member */

const WORD_CHARACTER = /[\p{L}\p{N}]/u;

const isWordCharacter = (character = '') => WORD_CHARACTER.test(character);
const listNames = ({ displayName }) => [displayName.trim(), getFirstName(displayName)];
const isSameName = (first, second) => first.toLowerCase() === second.toLowerCase();

/** Returns the length of the longest name of `member` that is a whole word at `index`, or 0. */
function measureName(text, index, member) {
  const name = listNames(member).find(
    (candidate) =>
      isSameName(text.slice(index, index + candidate.length), candidate) &&
      !isWordCharacter(text[index + candidate.length]) &&
      text[index + candidate.length] !== '_'
  );
  return name?.length ?? 0;
}

/**
 * Finds each "@" that is followed by a member's display name or first name. The longest name wins.
 * @param {Member[]} members
 * @returns {{start: number, end: number, userIds: string[]}[]} Several ids mean a shared name.
 */
export function findMentions(text, members) {
  return Array.from(text.matchAll(/@/g)).flatMap(({ index }) => {
    if (isWordCharacter(text[index - 1])) return [];
    const lengths = members.map((member) => measureName(text, index + 1, member));
    const longest = Math.max(0, ...lengths);
    if (longest === 0) return [];
    const userIds = members
      .filter((_, memberIndex) => lengths[memberIndex] === longest)
      .map(({ userId }) => userId);
    return [{ start: index, end: index + 1 + longest, userIds }];
  });
}

/** Returns the ids that `text` mentions. A name that several members share needs `pickedIds`. */
export function getMentionedIds(text, members, pickedIds) {
  const ids = findMentions(text, members).flatMap(({ userIds }) =>
    userIds.length === 1 ? userIds : userIds.filter((id) => pickedIds.includes(id))
  );
  return Array.from(new Set(ids));
}

/**
 * Returns the mention that is being typed at `cursor`, or null.
 * @returns {{start: number, end: number, prefix: string} | null} `start` is the index of the "@".
 */
export function findMentionQuery(text, cursor) {
  const start = text.slice(0, cursor).lastIndexOf('@');
  if (start === -1 || isWordCharacter(text[start - 1])) return null;
  const prefix = text.slice(start + 1, cursor);
  if (prefix.length > LIMITS.name || /^\s|\s$|\n/.test(prefix)) return null;
  let end = start + 1 + prefix.length;
  while (prefix !== '' && isWordCharacter(text[end])) end += 1;
  return { start, end, prefix };
}

/** Returns the members with a name that starts with `prefix`, ignoring case and accents. */
export function suggestMembers(members, prefix) {
  const foldedPrefix = ` ${foldText(prefix)}`;
  return members.filter(({ displayName }) => ` ${foldText(displayName)}`.includes(foldedPrefix));
}

/**
 * Replaces `query` with the first name of `member`, or the display name if that is ambiguous.
 * @returns {{text: string, cursor: number}}
 */
export function insertMention(text, query, member, members) {
  const [displayName, firstName] = listNames(member);
  const isShared = members.some(
    (other) =>
      other.userId !== member.userId && isSameName(getFirstName(other.displayName), firstName)
  );
  const head = `${text.slice(0, query.start)}@${isShared ? displayName : firstName} `;
  return { text: head + text.slice(query.end).replace(/^ /, ''), cursor: head.length };
}
