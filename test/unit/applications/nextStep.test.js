import { suggestNextStep } from '../../../app/resumes/applications/statuses';

const TODAY = '2027-01-11';

test.each([
  ['a week after applying', '2027-01-08', '2027-01-15'],
  ['today once that week has passed', '2026-12-01', TODAY],
])('a follow-up is due %s', (_description, applied, expectedDate) => {
  const application = { status: 'applied', statusDates: { applied }, nextStepOn: null };
  expect(suggestNextStep(application, TODAY).nextStepOn).toBe(expectedDate);
});

test('an unsent application gets no suggestion', () => {
  const application = { status: 'saved', statusDates: {}, nextStepOn: null };
  expect(suggestNextStep(application, TODAY)).toEqual({ nextStep: '', nextStepOn: null });
});
