import { createKeySet, joinKeys, listKeys } from './tokenize';

const MAX_KNOWN_LENGTH = 3;

/** Products and technologies. They are key terms in any section of a posting. */
export const KNOWN_TOOLS = createKeySet(`
  .net, active directory, after effects, airflow, amazon web services, android, angular, ansible,
  asp.net, autocad, aws, azure, bigquery, c#, c++, canva, cerner, ci/cd, css, cypress, databricks,
  datadog, datev, dbt, django, docker, dynamodb, elasticsearch, fastapi, figma, flutter, gcp, git,
  github, github actions, gitlab, golang, google ads, google analytics, google cloud,
  google workspace, grafana, graphql, hadoop, html, hubspot, illustrator, indesign, ios, java,
  javascript, jenkins, jetpack compose, jira, kafka, kotlin, kubernetes, lambda, laravel, linux,
  looker, marketo, matlab, microsoft 365, microsoft office, microsoft word, mongodb, mysql,
  netsuite, next.js, nginx, node.js, nosql, numpy, objective-c, oracle, pandas, perl, photoshop,
  php, postgresql, power bi, powerpoint, powershell, premiere pro, prometheus, python, pytorch,
  quickbooks, rabbitmq, react native, redis, redshift, redux, revit, ruby, ruby on rails,
  salesforce, sap, scala, scikit-learn, selenium, servicenow, sharepoint, shopify, snowflake,
  solidworks, splunk, spring boot, sql, sql server, tableau, tensorflow, terraform, typescript,
  unix, vue, webpack, wordpress, xero, zendesk`);

/** Skills and qualifications. They are key terms except in text about the employer. */
const KNOWN_SKILLS = createKeySet(`
  a/b testing, accessibility, account management, accounting, accounts payable,
  accounts receivable, acls, agile, ai, api, arabic, artificial intelligence, associate degree,
  attention to detail, audit, auditing, automation, b2b, b2c, bachelor's degree, back-end,
  balance sheet, bank reconciliation, bartending, big data, billing, biostatistics, bls,
  blueprint, bookkeeping, branding, budgeting, business development, business intelligence, cad,
  cantonese, care plan, carpentry, case management, cash flow, cash handling, catering, catheter,
  change management, charting, chemistry, clinical trials, cloud computing, cnc, coaching,
  code review, cold calling, communication, compliance, computer science, computer vision,
  conduit, conflict resolution, content marketing, continuous integration, contract drafting,
  copywriting, cost control, counseling, counselling, cpa, cpr, critical thinking, crm,
  curriculum, customer experience, customer service, customer success, customer support,
  cybersecurity, cycle count, dashboard, data analysis, data entry, data modeling, data modelling,
  data pipeline, data science, data structure, data visualisation, data visualization,
  data warehouse, debugging, deep learning, deposition, design patterns, design system, devops,
  differentiation, distributed system, driver's license, driving licence, due diligence, dutch,
  e-commerce, e-filing, early years, economics, ehr, electronic health records,
  employee relations, employment law, emr, english, epidemiology, erp, etl, event planning,
  experimentation, financial modeling, financial modelling, financial reporting,
  financial statement, fine dining, first aid, food hygiene, food preparation, food safety,
  food service, forecasting, forklift, fraud prevention, french, front-end, full-stack,
  fundraising, gaap, gdpr, general ledger, german, go-to-market, grant writing, graphic design,
  haccp, hand tools, health and safety, help desk, high school diploma, hipaa, housekeeping,
  human resources, hvac, hydraulics, ifrs, incident response, infection control,
  infrastructure as code, internal control, inventory, inventory management, invoicing, italian,
  iv therapy, japanese, journal entry, kanban, kpi, landscaping, lead generation, leadership,
  lean manufacturing, legal research, lesson plan, literacy, litigation, llm, lockout, logistics,
  machine learning, machining, mandarin, market research, master's degree, mathematics, mba,
  mechanical ventilation, medical terminology, medication, medication administration, mentoring,
  merchandising, microservice, minute taking, month-end close, natural language processing,
  negotiation, networking, numeracy, observability, okr, on-call, onboarding, open banking, osha,
  p&l, paid search, paid social, painting, pallet jack, patient care, patient education,
  patient safety, payroll, penetration testing, phd, phlebotomy, phonics, pivot table, plc,
  pleading, plumbing, pmp, pneumatics, point of sale, portuguese, power tools, ppc,
  preventative maintenance, preventive maintenance, pricing, problem solving, procurement,
  product demo, product management, project management, proofreading, prospecting, prototyping,
  public relations, public speaking, quality assurance, quality control, quota, r&d,
  reconciliation, recruiting, recruitment, regression, rehabilitation, rest api, restful api,
  retention, revenue recognition, rigging, risk management, roadmap, roofing, root cause analysis,
  saas, safeguarding, sales cycle, scheduling, schematic, scrum, seo, six sigma, social media,
  soldering, spanish, special education, stakeholder management, statistics, stock control,
  supply chain, supply chain management, system design, talent acquisition, tax return,
  team leadership, teamwork, telemetry, test automation, time management, triage, troubleshooting,
  tutoring, typography, ui, underwriting, unit testing, upselling, usability testing,
  user experience, user interface, user research, ux, variance analysis, vat, vendor management,
  version control, video editing, vital signs, welding, wireframing, wiring, wound care,
  year-end close, cooking, electrical system, menu planning, petty cash, sanitation, spreadsheet`);

/** Skills whose names are also ordinary words. */
export const AMBIGUOUS_TERMS = createKeySet('c, excel, go, r, react, rust, spark, swift');

const SYNONYM_GROUPS = [
  "bachelor's degree, bachelor, undergraduate degree, bsc, bs, ba, beng, btech, bba, bfa, bcom",
  "master's degree, master of science, master of arts, msc, meng, mtech, mphil",
  'phd, doctorate, doctoral degree, dphil, doctor of philosophy',
  'mba, master of business administration',
  "driver's license, driver's licence, driving licence, driving license",
  'aws, amazon web services',
  'gcp, google cloud, google cloud platform',
  'kubernetes, k8s',
  'postgresql, postgres',
  'javascript, js',
  'node.js, nodejs',
  'front-end, frontend',
  'back-end, backend',
  'full-stack, fullstack',
  'e-commerce, ecommerce',
  'ci/cd, continuous integration',
  'rest api, restful api, restful',
  'machine learning, ml',
  'artificial intelligence, ai',
  'natural language processing, nlp',
  'llm, large language model',
  'user experience, ux',
  'user interface, ui',
  'quality assurance, qa',
  'seo, search engine optimization',
  'crm, customer relationship management',
  'kpi, key performance indicator',
  'ehr, electronic health record, emr, electronic medical record',
  'human resources, hr',
  'registered nurse, rn',
  'bls, basic life support',
  'preventive maintenance, preventative maintenance',
  'microsoft office, ms office, office 365, microsoft 365',
  'microsoft word, ms word',
].map(listKeys);

const SYNONYMS_BY_KEY = new Map(SYNONYM_GROUPS.flatMap((keys) => keys.map((key) => [key, keys])));

// The keys that the first token of a known term can have. A hyphenated token has several words.
const KNOWN_PREFIXES = new Set(
  [...KNOWN_TOOLS, ...KNOWN_SKILLS, ...SYNONYMS_BY_KEY.keys()].flatMap((key) =>
    key.split(' ').map((_, index, words) => words.slice(0, index + 1).join(' ')),
  ),
);

/** Returns the keys that mean the same as `key`, itself included. The first one is canonical. */
export const getSynonyms = (key) => SYNONYMS_BY_KEY.get(key) ?? [key];

/** Returns the token count of the longest known term that starts at `index`, or 0. */
export function getKnownLength(tokens, index) {
  if (!KNOWN_PREFIXES.has(tokens[index]?.key)) return 0;
  for (let length = Math.min(MAX_KNOWN_LENGTH, tokens.length - index); length > 0; length -= 1) {
    const key = joinKeys(tokens.slice(index, index + length));
    if (KNOWN_TOOLS.has(key) || KNOWN_SKILLS.has(key) || SYNONYMS_BY_KEY.has(key)) return length;
  }
  return 0;
}
