import { buildItem } from '../../test/builders';
import { searchItems } from './search';

const findTitles = (items, query) => searchItems(items, query, 'WEB').map((item) => item.title);

it.each(['42', 'web-42', 'WEB 42', '#42'])('ranks WEB-42 first for "%s"', (query) => {
  const items = [
    buildItem({ number: 1, title: 'See web-42, #42' }),
    buildItem({ number: 420, title: 'Prefix' }),
    buildItem({ number: 42, title: 'Exact' }),
  ];
  expect(findTitles(items, query)).toEqual(['Exact', 'Prefix', 'See web-42, #42']);
});

it('does not match every item by the letters of the project key', () => {
  const items = [buildItem({ title: 'Webhooks' }), buildItem({ title: 'Gift cards' })];
  expect(findTitles(items, 'web')).toEqual(['Webhooks']);
});

it('requires every word, in the title or the description', () => {
  const items = [
    buildItem({ title: 'Café menu', description: 'Lists ALLERGENS' }),
    buildItem({ title: 'Café hours' }),
  ];
  expect(findTitles(items, 'allergens cafe')).toEqual(['Café menu']);
});

it('ranks unfinished titles, then finished titles, then descriptions', () => {
  const items = [
    buildItem({ title: 'Totals', description: 'With a coupon' }),
    buildItem({ title: 'Old coupon', status: 'done' }),
    buildItem({ title: 'New coupon' }),
  ];
  expect(findTitles(items, 'coupon')).toEqual(['New coupon', 'Old coupon', 'Totals']);
});

it('finds an item that has no number yet', () => {
  expect(findTitles([buildItem({ number: null, title: 'Error 42' })], '42')).toEqual(['Error 42']);
});
