import { createLogbook, createRacket, createRecord } from '@/test/factories';

import { createDuplicateName, sortRackets } from './rackets';

const { rackets } = createLogbook({
  rackets: [
    createRacket({ id: 'ten', name: 'Blade #10', restringAfterMatches: 2 }),
    createRacket({ id: 'unused', name: 'Speed' }),
    createRacket({ id: 'two', name: 'blade #2' }),
    createRacket({ id: 'new', name: 'aero' }),
  ],
  records: [
    createRecord({ racketId: 'two' }),
    createRecord({ racketId: 'ten', date: '2027-01-03' }),
  ],
});

test.each([
  ['name', ['aero', 'blade #2', 'Blade #10', 'Speed']],
  ['recentlyUsed', ['blade #2', 'Blade #10', 'aero', 'Speed']],
  ['mostWorn', ['Blade #10', 'blade #2', 'aero', 'Speed']],
])('sort order %s, with ties by name', (sortOrder, expected) => {
  expect(sortRackets(rackets, sortOrder).map(({ name }) => name)).toEqual(expected);
});

test.each([
  ['Speed', 'Speed #2'],
  ['Blade #10', 'Blade #3'],
  ['x'.repeat(40), `${'x'.repeat(37)} #2`],
])('a duplicate of "%s" is named "%s"', (name, expected) => {
  expect(createDuplicateName(name, rackets)).toBe(expected);
});
