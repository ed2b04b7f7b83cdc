import { getCompanyKey, isSharedMailbox } from '../../../app/contacts/organizations';

test.each([
  ['Tern GmbH & Co. KG', 'Tern'],
  ['Tern Sp. z o.o.', 'TERN'],
  ['株式会社みどり', 'みどり'],
  ['(주)푸른', '푸른 주식회사'],
  ['ООО «Ромашка»', 'Ромашка'],
  ['Công ty TNHH Sao Mai', 'Sao Mai'],
])('%s is the company %s', (company, otherCompany) => {
  expect(getCompanyKey(company)).toBe(getCompanyKey(otherCompany));
});

test.each([
  ['Sales.uk@example.com', true],
  ['info2@example.com', true],
  ['hiro@example.com', false],
])('%s is a shared mailbox: %s', (email, isShared) => {
  expect(isSharedMailbox(email)).toBe(isShared);
});
