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

describe('with a card of the event taken just before midnight', () => {
  const captures = [{ createdAt: '2026-10-13T23:58:00Z', event: scanEvent }];
  const getPlaceAt = (time) =>
    getScanEvent({ scanEvent, captures }, '2026-10-14', Date.parse(`2026-10-14T${time}Z`)).metAt;

  test('the event lasts while the batch goes on', () => {
    expect(getPlaceAt('00:05:00')).toBe('Summit');
  });

  test('the event is over the next morning', () => {
    expect(getPlaceAt('08:00:00')).toBe('');
  });
});
