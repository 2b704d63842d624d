import { createId } from '../../test/builders';
import { formatItemLink, parseItemLink } from './itemLink';

const link = { projectId: createId(), itemId: createId() };

it.each([link, { ...link, commentId: createId() }])('parses the link that it formats', (target) => {
  expect(parseItemLink(formatItemLink(target))).toEqual(target);
});

it.each([
  ['a truncated id', formatItemLink(link).slice(0, -1)],
  ['a path in place of an id', formatItemLink({ ...link, projectId: '..%2Fme' })],
  ['another scheme', formatItemLink(link).replace('furlong', 'https')],
])('refuses %s', (description, url) => {
  expect(parseItemLink(url)).toBeNull();
});
