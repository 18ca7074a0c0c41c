import { network } from '@tests/support/network';
import { assert, constantFrom, nat, property, string } from 'fast-check';

import { createSearchIndex, findStationsByQuery } from './station-search';

const index = createSearchIndex(network.stations);

const findNames = (query) =>
  findStationsByQuery(index, query).map((station) => station.name);

it.each([
  ['kings cross', "King's Cross St Pancras"],
  ['KING’S X', "King's Cross St Pancras"],
  ['st pancras', "King's Cross St Pancras"],
  ['saint pancras', "King's Cross St Pancras"],
  ['elephant and castle', 'Elephant & Castle'],
  ['elephant castle', 'Elephant & Castle'],
  ['  Éléphant ', 'Elephant & Castle'],
  ['harrow on the hill', 'Harrow-on-the-Hill'],
  ['heathrow t5', 'Heathrow Terminal 5'],
  ['picadilly circus', 'Piccadilly Circus'],
  ['liverpool st.', 'Liverpool Street'],
  ['tottenham ct rd', 'Tottenham Court Road'],
  ['brixton tube station', 'Brixton'],
  ['shepherdsbush', "Shepherd's Bush"],
  ['stratfrod', 'Stratford'],
  ['acton east', 'East Acton'],
])('ranks "%s" as %s', (query, expectedName) => {
  expect(findNames(query)[0]).toBe(expectedName);
});

it('ranks a whole name before a name that contains it', () => {
  expect(findNames('bank')).toEqual(['Bank', 'Embankment']);
});

it('returns both stations that share a name', () => {
  expect(
    findStationsByQuery(index, 'edgware road').map(
      (station) => station.lineIds[0]
    )
  ).toEqual(['circle', 'bakerloo']);
});

it('returns 30 results for one character', () => {
  expect(findNames('s')).toHaveLength(30);
});

it.each([
  ['a bracket', '('],
  ['a backslash', '\\'],
  ['an emoji', '🚇'],
  ['10,000 characters', 'a'.repeat(10_000)],
])('finds nothing for %s', (_name, query) => {
  expect(findNames(query)).toEqual([]);
});

it('ranks every station first for its own name', () => {
  expect(
    network.stations
      .filter(({ name }) => findNames(name)[0] !== name)
      .map(({ name }) => name)
  ).toEqual([]);
});

it('finds a one-word name with any one letter replaced', () => {
  const names = network.stations
    .map(({ name }) => name)
    .filter((name) => /^\w{6,}$/.test(name));

  assert(
    property(constantFrom(...names), nat(), (name, seed) => {
      expect(
        findNames([...name].with(seed % name.length, 'z').join(''))
      ).toContain(name);
    })
  );
});

it('returns at most 30 results for any text', () => {
  assert(
    property(string({ unit: 'grapheme' }), (query) =>
      expect(findNames(query).length).toBeLessThanOrEqual(30)
    )
  );
});
