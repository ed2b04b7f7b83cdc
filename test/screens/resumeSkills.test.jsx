import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, readStoredState } from '../support/renderApp';
import { renderResumeEditor } from '../support/resumeActions';

const SKILLS = [
  { section: 'skill', group: 'Bread', heading: 'Rye' },
  { section: 'skill', group: 'Bread', heading: 'Spelt' },
  { section: 'skill', group: 'Cake', heading: 'Icing' },
];

async function openSkills(entryValues = SKILLS) {
  const services = await renderResumeEditor({ entryValues });
  await pressButton(/^Skills/);
  return services;
}

const expectSkills = (services, expected) =>
  waitFor(async () => {
    const { resumeEntries } = await readStoredState(services);
    expect(resumeEntries.map(({ group, heading }) => `${group}/${heading}`)).toEqual(expected);
  });

test('splits a pasted list into skills, without repeats', async () => {
  const services = await openSkills([]);
  await fillField('New skills', '• Rye, rye\nOvens (gas, wood); Icing');
  await pressButton('Add these skills');
  await expectSkills(services, ['/Rye', '/Ovens (gas, wood)', '/Icing']);
});

test('saves the typed skills of a new group when the screen is left', async () => {
  const services = await openSkills([]);
  await pressButton('Add group');
  await fillField('Name', 'Tools');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Tools' });
  await fillField('New skills', 'Mixer');
  await pressButton('Back');
  await expectSkills(services, ['Tools/Mixer']);
});

test('renames a group', async () => {
  const services = await openSkills();
  await pressButton('More for Bread');
  await pressButton('Rename group');
  await fillField('Name', 'Dough');
  await pressButton('Save');
  await expectSkills(services, ['Dough/Rye', 'Dough/Spelt', 'Cake/Icing']);
});

test('deletes a group after a confirmation', async () => {
  const services = await openSkills();
  await pressButton('More for Bread');
  await pressButton('Delete group');
  await pressButton('Delete');
  await expectSkills(services, ['Cake/Icing']);
});

test('moves a group', async () => {
  const services = await openSkills();
  await pressButton('Reorder');
  await pressButton('Move Cake up');
  await expectSkills(services, ['Cake/Icing', 'Bread/Rye', 'Bread/Spelt']);
});

test('hides a skill', async () => {
  await openSkills();
  await pressButton('Rye');
  await pressButton('Hide');
  expect(await screen.findByRole('button', { name: 'Rye, hidden' })).toBeOnTheScreen();
});
