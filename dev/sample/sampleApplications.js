import { addDays } from 'date-fns/addDays';
import { APPLICATION_STATUSES } from '../../app/records/applicationSchemas';
import { toCalendarDate } from '../../app/utils/dates';
import { SAMPLE_JOB_POSTING } from './sampleJobPosting';

const createLetter = (company) => ({
  recipient: '',
  greeting: 'Dear Hiring Manager,',
  body: [
    `When we met at Harbour Summit, your team said that ${company} wants small merchants to be paid on the day they sell. I have spent four years on that problem.`,
    'At Larkfield Group we launched instant payouts in nine markets. Today 62% of our merchants use them, and revenue has grown from £18m to £41m.',
    'I would welcome a conversation, and could start in March.',
  ].join('\n\n'),
  closing: 'Kind regards,',
});

// Invented companies. `history` maps each status so far to its age in days.
const SAMPLE_APPLICATIONS = [
  {
    company: 'Marrowby Bank',
    role: 'Product Director',
    history: { saved: 40, applied: 36, closed: 12 },
  },
  {
    company: 'Fernhollow',
    role: 'VP Product',
    history: { saved: 30, applied: 28, interview: 9, offer: 2 },
    nextStep: 'Reply',
    dueInDays: 0,
  },
  {
    company: 'Kestrel Capital',
    role: 'Director of Product',
    history: { saved: 14, applied: 11, interview: 1 },
    nextStep: 'Second round',
    dueInDays: 3,
    coverLetter: createLetter('Kestrel Capital'),
  },
  {
    company: 'Ostler Freight',
    role: 'Head of Platform',
    history: { saved: 12, applied: 9 },
    nextStep: 'Follow up',
    dueInDays: -2,
  },
  { company: 'Quillon Health', role: 'Group Product Manager', history: { saved: 6, applied: 5 } },
  {
    company: 'Northwind',
    role: 'Head of Product',
    link: 'northwind.example/jobs/412',
    history: { saved: 3 },
    nextStep: 'Ask Dana about the role',
    dueInDays: 4,
  },
];

const getDate = (offsetInDays) => toCalendarDate(addDays(new Date(), offsetInDays));

const createGeneratedSample = (_, index) => ({
  company: `Company ${index}`,
  role: 'Product Manager',
  history: { applied: 20, [APPLICATION_STATUSES[index % APPLICATION_STATUSES.length]]: 10 },
  nextStep: 'Follow up',
  dueInDays: (index % 40) - 5,
  coverLetter: createLetter(`Company ${index}`),
});

/** Adds the sample applications and `extraCount` generated ones, all for the latest resume. */
export async function addSampleApplications(store, extraCount = 0) {
  const { resumes, createApplication, setApplicationStatus } = store.getState();
  const samples = [
    ...Array.from({ length: extraCount }, createGeneratedSample),
    ...SAMPLE_APPLICATIONS,
  ];
  for (const { history, dueInDays, ...values } of samples) {
    const { id } = await createApplication({
      ...values,
      resumeId: resumes[0].id,
      jobPosting: SAMPLE_JOB_POSTING,
      nextStepOn: dueInDays === undefined ? null : getDate(dueInDays),
    });
    for (const [status, ageInDays] of Object.entries(history)) {
      await setApplicationStatus(id, { status, date: getDate(-ageInDays) });
    }
  }
}
