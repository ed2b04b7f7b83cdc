import {
  findLinkedApplications,
  findLinkedContacts,
} from '../../../app/resumes/applications/people';
import { buildApplication, buildContact } from '../../fixtures/factories';

/** Returns whether the link exists as seen from the application, and as seen from the contact. */
function getLinks(applicationValues, contactValues) {
  const application = buildApplication(applicationValues);
  const contacts = [buildContact({ id: 'dana', ...contactValues })];
  return [
    findLinkedContacts(application, contacts),
    findLinkedApplications([application], contacts),
  ].map((records) => records.length > 0);
}

test.each([
  [{ company: 'Brightmoor Pay' }, { company: 'BRIGHTMOOR PAY GmbH' }],
  [{ company: 'Müller AG' }, { company: 'Muller' }],
  [{ company: 'H and R Ltd' }, { company: 'H&R' }],
  [{ company: 'Muller' }, { company: 'Müller AG' }],
  [{ company: 'H&R' }, { company: 'H And R Ltd' }],
  [{ company: 'Brightmoor Pay' }, { emails: ['Dana@BrightmoorPay.com'] }],
  [{ company: 'Brightmoor Pay' }, { emails: ['dana@mail.brightmoor-pay.co.uk'] }],
  [{ link: 'jobs.brightmoor.com/412' }, { emails: ['dana@brightmoor.com'] }],
  [{ linkedContactIds: ['dana'] }, { company: 'Oriel Talent' }],
])('%j is linked to %j', (applicationValues, contactValues) => {
  expect(getLinks(applicationValues, contactValues)).toEqual([true, true]);
});

test.each([
  [{ company: 'Yahoo' }, { emails: ['dana@yahoo.com'] }],
  [{ company: 'Bright' }, { company: 'Brightmoor Pay' }],
  [{ link: 'linkedin.com/jobs/412' }, { emails: ['dana@linkedin.com'] }],
  [{ link: 'brightmoor.lever.co/412' }, { emails: ['dana@brightmoor.com'] }],
  [{ company: 'Brightmoor Pay' }, { emails: ['dana@brightmoorpay.agency.com'] }],
  [{ company: '' }, { company: '' }],
  [{ unlinkedContactIds: ['dana'] }, { company: 'Brightmoor Pay' }],
  [{ linkedContactIds: ['deleted'] }, {}],
])('%j is not linked to %j', (applicationValues, contactValues) => {
  expect(getLinks(applicationValues, contactValues)).toEqual([false, false]);
});
