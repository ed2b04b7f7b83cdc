import {
  buildApplication,
  buildContact,
  buildResume,
  buildResumeEntry,
} from '../fixtures/factories';
import { pressButton, renderApp, selectTab } from './renderApp';

export const resume = buildResume({ title: 'Design' });
export const resumeEntries = [
  buildResumeEntry({ resumeId: resume.id, bullets: ['Built Figma libraries', 'Ran workshops'] }),
];
const imogen = buildContact({
  fullName: 'Imogen Achterberg',
  company: 'Brightmoor Pay Ltd',
  metAt: 'Payments Forum',
  metOn: '2025-10-02',
});

export function renderWithApplications(valuesList) {
  const applications = valuesList.map((values) =>
    buildApplication({ resumeId: resume.id, jobPosting: 'You know Figma and SQL.', ...values }),
  );
  return renderApp({
    records: { resumes: [resume], resumeEntries, contacts: [imogen], applications },
  });
}

export async function openList(...valuesList) {
  const services = await renderWithApplications(valuesList);
  await selectTab('Resumes');
  await selectTab('Applications');
  return services;
}

export async function openApplication(values = {}, ...otherValues) {
  const services = await openList(values, ...otherValues);
  await pressButton(/^Brightmoor Pay,/);
  return services;
}
