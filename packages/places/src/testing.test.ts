import { NoPlaceFound, placeAsTyped } from '.';
import { fixedPlaceSearch } from './testing';

test('the stand-in answers only the queries in its table', async () => {
  const office = placeAsTyped('Office');
  const { search } = fixedPlaceSearch({ office: [office], empty: [] });
  await expect(search('office')).resolves.toEqual([office]);
  for (const query of ['empty', 'gym', 'constructor']) {
    await expect(search(query)).rejects.toBeInstanceOf(NoPlaceFound);
  }
});
