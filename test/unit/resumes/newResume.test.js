import { getDuplicateValues, getNewResumeValues } from '../../../app/resumes/newResume';
import { buildProfile, buildResume } from '../../fixtures/factories';

test("prefills links from the profile's socials", () => {
  const profile = buildProfile({ socials: [{ network: 'github', handle: '@example' }] });
  expect(getNewResumeValues(profile, []).personal.links).toEqual([
    { label: 'GitHub', url: 'github.com/example' },
  ]);
});

test('numbers the title of a second new resume', () => {
  expect(getNewResumeValues(null, [buildResume({ title: 'My resume' })]).title).toBe('My resume 2');
});

test('numbers the copy of a copy', () => {
  const copy = buildResume({ title: 'Design copy' });
  expect(getDuplicateValues(copy, [copy]).title).toBe('Design copy 2');
});
