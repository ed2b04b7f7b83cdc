import { splitList } from '../../../app/resumes/skills';

test.each([
  ['SQL, Excel; Jira\nMiro', ['SQL', 'Excel', 'Jira', 'Miro']],
  ['Cloud (AWS, Azure), Go', ['Cloud (AWS, Azure)', 'Go']],
  ['Budgets up to $1,250,000, HTML5,3D', ['Budgets up to $1,250,000', 'HTML5', '3D']],
])('splits the list %j', (text, items) => {
  expect(splitList(text)).toEqual(items);
});
