import { createPlaceSearch } from '.';

let mockLoads = 0;
jest.mock('./list/bundled', () => {
  if (++mockLoads === 1) throw new Error('The download broke off.');
  return jest.requireActual('./list/bundled');
});

test('the list loads on the first search, and again after a failure', async () => {
  const { search } = createPlaceSearch({ favorites: () => [], near: () => undefined });
  expect(mockLoads).toBe(0);
  await expect(search('lhr')).rejects.toThrow('The download broke off.');
  await expect(search('lhr')).resolves.toMatchObject([{ name: 'London Heathrow Airport' }]);
});
