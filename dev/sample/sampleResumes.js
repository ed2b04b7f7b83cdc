import { RESUME_SECTION_IDS, resumeSchema } from '../../app/records/resumeSchemas';
import { createEmptyEntry } from '../../app/resumes/sections';

const PERSONAL = {
  name: 'Nadia Whitlock',
  headline: 'Director of Product',
  email: 'nadia@example.com',
  phone: '+44 20 7946 0123',
  location: 'London, UK',
  website: 'nadia.example.com',
  links: [],
};

const SUMMARY =
  'Product leader with twelve years in payments and logistics software. I build small, senior teams that stay close to customers, and have taken three products from first prototype to more than £10m in annual revenue.';

const ENTRIES_BY_SECTION = {
  experience: [
    {
      heading: 'Director of Product',
      subheading: 'Larkfield Group',
      place: 'London',
      startDate: '2022-03',
      current: true,
      bullets: [
        'Lead 24 people in product, design and research across four product lines.',
        'Grew annual recurring revenue from £18m to £41m in three years.',
        'Launched instant payouts in nine markets; 62% of merchants use it.',
        'Cut the time from decision to release from 14 weeks to six.',
      ],
    },
    {
      heading: 'Group Product Manager',
      subheading: 'Tidewell Logistics',
      place: 'Bristol',
      startDate: '2018-06',
      endDate: '2022-02',
      bullets: [
        'Owned the shipper platform, serving 3,400 businesses and 2m parcels a month.',
        'Rebuilt onboarding, lifting activation from 38% to 57%.',
        'Hired and coached six product managers; four were promoted.',
      ],
    },
    {
      heading: 'Senior Product Manager',
      subheading: 'Northwind Ltd',
      place: 'London',
      startDate: '2016-09',
      endDate: '2018-05',
      bullets: [
        'Shipped the first mobile app, reaching 250,000 users in a year.',
        'Reduced support contacts by 31% with self-service returns.',
      ],
    },
    {
      heading: 'Product Analyst',
      subheading: 'Halden & Roe',
      place: 'Leeds',
      startDate: '2014-08',
      endDate: '2016-08',
      bullets: [
        'Built the pricing model behind a 12% rise in gross margin.',
        'Ran 40 customer interviews that shaped the 2016 roadmap.',
      ],
    },
  ],
  education: [
    {
      heading: 'MSc Human–Computer Interaction',
      subheading: 'Eastmere University',
      startDate: '2013-09',
      endDate: '2014-07',
    },
    {
      heading: 'BSc Economics',
      subheading: 'University of Aldwick',
      startDate: '2010-09',
      endDate: '2013-06',
    },
  ],
  skill: [
    'Product strategy',
    'Team leadership',
    'Pricing',
    'Customer research',
    'Experimentation',
    'Roadmapping',
    'Payments',
    'SQL',
  ].map((heading) => ({ heading })),
  language: [
    { heading: 'English', level: 'Native' },
    { heading: 'French', level: 'Fluent' },
    { heading: 'Spanish', level: 'Intermediate' },
  ],
  certification: [
    { heading: 'Certified Product Leader', subheading: 'Meridian Institute', startDate: '2021-05' },
    {
      heading: 'Finance for Executives',
      subheading: 'Aldwick Business School',
      startDate: '2019-11',
    },
  ],
};

const entries = Object.entries(ENTRIES_BY_SECTION).flatMap(([section, sectionEntries]) =>
  sectionEntries.map((values, order) => ({
    ...createEmptyEntry(section),
    id: `${section}-${order}`,
    order,
    ...values,
  })),
);

const createSample = (title, template, sectionOrder = RESUME_SECTION_IDS) => ({
  resume: resumeSchema.parse({
    id: template,
    updatedAt: '2026-10-01T09:00:00.000Z',
    title,
    template,
    personal: PERSONAL,
    summary: SUMMARY,
    paperSize: 'a4',
    sectionOrder,
  }),
  entries,
});

/** Arguments for the store's `createResume(resume, entries)`, in the order that the list shows. */
export const SAMPLE_RESUMES = [
  createSample('Product leadership', 'modern'),
  createSample('Board and advisory', 'executive', [
    'experience',
    'skill',
    'education',
    'language',
    'certification',
  ]),
  createSample('Online applications', 'ats'),
];

/** Returns the first sample with as many numbered jobs as give `entryCount` entries, at least 16. */
export function createLongResume(entryCount) {
  const jobs = entries.filter((entry) => entry.section === 'experience');
  const otherEntries = entries.filter((entry) => entry.section !== 'experience');
  const numberedJobs = Array.from({ length: entryCount - otherEntries.length }, (_, order) => {
    const job = jobs[order % jobs.length];
    return { ...job, id: `job-${order}`, order, heading: `${job.heading} ${order + 1}` };
  });
  return { resume: SAMPLE_RESUMES[0].resume, entries: [...numberedJobs, ...otherEntries] };
}
