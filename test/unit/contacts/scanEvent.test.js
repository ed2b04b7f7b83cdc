import { getScanEvent } from '../../../app/contacts/scanEvent';

const scanEvent = { metAt: 'Summit', metOn: '2026-10-12', tagIds: ['a'], setOn: '2026-10-13' };

test('an event applies on the day it was set', () => {
  expect(getScanEvent({ scanEvent }, '2026-10-13')).toEqual({
    metAt: 'Summit',
    metOn: '2026-10-12',
    tagIds: ['a'],
  });
});

test('an event expires at the end of that day', () => {
  expect(getScanEvent({ scanEvent }, '2026-10-14')).toEqual({
    metAt: '',
    metOn: '2026-10-14',
    tagIds: [],
  });
});
