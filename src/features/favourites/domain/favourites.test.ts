import {
  array,
  assert,
  constantFrom,
  integer,
  jsonValue,
  property,
  tuple,
} from 'fast-check';

import {
  insertFavourite,
  moveFavourite,
  parseFavourites,
  removeFavourite,
} from './favourites';

const createFavourite = (refId, position = 0) => ({
  id: refId,
  kind: 'station',
  refId,
  position,
  createdAt: '2027-01-01T00:00:00Z',
});

const getRefIds = (favourites) => favourites.map(({ refId }) => refId);

it('keeps the valid entries beside an invalid one', () => {
  expect(
    getRefIds(
      parseFavourites([
        createFavourite('B', 5),
        { kind: 'bus' },
        null,
        createFavourite('A', 1),
      ])
    )
  ).toEqual(['A', 'B']);
});

it('parses any JSON value to a list', () => {
  assert(
    property(jsonValue(), (value) => expect(parseFavourites(value)).toEqual([]))
  );
});

it('restores a removed favourite at its position', () => {
  const favourites = ['A', 'B', 'C'].map(createFavourite);

  const restored = insertFavourite(
    removeFavourite(favourites, 'B'),
    favourites[1]
  );

  expect(restored.value).toEqual(favourites);
});

it('moves a favourite to the given index', () => {
  expect(
    getRefIds(moveFavourite(['A', 'B', 'C'].map(createFavourite), 0, 2))
  ).toEqual(['B', 'C', 'A']);
});

it('leaves the first favourite in place when it is moved up', () => {
  expect(
    getRefIds(moveFavourite(['A', 'B', 'C'].map(createFavourite), 0, -1))
  ).toEqual(['A', 'B', 'C']);
});

it('keeps at most 20 distinct items without gaps after any sequence of changes', () => {
  const insertItem = (favourites, a, b) =>
    insertFavourite(favourites, createFavourite(`${a}`, b)).unwrapOr(
      favourites
    );
  const removeItem = (favourites, a) => removeFavourite(favourites, `${a}`);
  const indexArbitrary = integer({ min: 0, max: 40 });
  const changeArbitrary = tuple(
    constantFrom(insertItem, insertItem, insertItem, removeItem, moveFavourite),
    indexArbitrary,
    indexArbitrary
  );

  assert(
    property(array(changeArbitrary, { minLength: 80 }), (changes) => {
      const favourites = changes.reduce(
        (current, [applyChange, a, b]) => applyChange(current, a, b),
        []
      );

      expect(favourites.length).toBeLessThanOrEqual(20);
      expect(new Set(getRefIds(favourites)).size).toBe(favourites.length);
      expect(favourites.map(({ position }) => position)).toEqual([
        ...favourites.keys(),
      ]);
    })
  );
});
