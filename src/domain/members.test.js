import { assignColorIndexes, getDefaultColorIndex, isLastAdmin } from './members';

const buildMembersWithSameName = (count) =>
  Array.from({ length: count }, (_, index) => ({ userId: `user-${index}`, displayName: 'Sam' }));

it('treats an admin as the last one only while there is no other', () => {
  const [admin, secondAdmin, member] = [{ role: 'admin' }, { role: 'admin' }, { role: 'member' }];

  expect(isLastAdmin([admin, member], admin)).toBe(true);
  expect(isLastAdmin([admin, member], member)).toBe(false);
  expect(isLastAdmin([admin, secondAdmin], admin)).toBe(false);
});

it('keeps the default color of a member who collides with nobody', () => {
  const indexes = assignColorIndexes(buildMembersWithSameName(1), 6);

  expect(indexes.get('user-0')).toBe(getDefaultColorIndex('Sam', 6));
});

it('uses every color before it repeats one', () => {
  const indexes = Array.from(assignColorIndexes(buildMembersWithSameName(6), 3).values());

  expect(indexes.slice(0, 3).sort()).toEqual([0, 1, 2]);
  expect(indexes.slice(3).sort()).toEqual([0, 1, 2]);
});
