import { splitSubtitle } from './splitSubtitle';

it.each([
  ['Active · 4 – 15 Jan', ['Active · 4 – 15 Jan']],
  ['Planned · 18 – 29 Jan', ['Planned', '18 – 29 Jan']],
  ['Web · 24 stories · 100 pts', ['Web · 24 stories', '100 pts']],
  ['Warehouse management · 2 stories · 8 pts', ['Warehouse management', '2 stories · 8 pts']],
  ['maya@northwind.example', ['maya@northwind.example']],
])('splits "%s" for a line of 19 characters', (subtitle, expectedLines) => {
  expect(splitSubtitle(subtitle, 19)).toEqual(expectedLines);
});
