import { getDuplicateValues, getNewResumeValues } from '../../../app/resumes/newResume';
import { buildProfile, buildResume } from '../../fixtures/factories';

test("prefills links from the profile's socials", () => {
  const profile = buildProfile({ socials: [{ network: 'github', handle: '@example' }] });
  expect(getNewResumeValues(profile, []).personal.links).toEqual([
    { label: 'GitHub', url: 'github.com/example' },
  ]);
});

test('does not prefill a number that the card leaves off', () => {
  const phones = ['+44 7700 900417', '+44 20 7946 0123'];
  const profile = buildProfile({ phones, excludedValues: [phones[0]] });
  expect(getNewResumeValues(profile, []).personal.phone).toBe(phones[1]);
});

test('numbers the title of a second new resume', () => {
  expect(getNewResumeValues(null, [buildResume({ title: 'My resume' })]).title).toBe('My resume 2');
});

test('numbers the copy of a copy', () => {
  const copy = buildResume({ title: 'Design copy' });
  expect(getDuplicateValues(copy, [copy]).title).toBe('Design copy 2');
});
