import { createKeySet, joinKeys, tokenizeText } from './tokenize';

const MAX_KNOWN_LENGTH = 3;

/** Skills and qualifications that count as key terms at their first mention. */
const KNOWN_TERMS = createKeySet(`
  .net, a/b testing, accessibility, account management, accounting, accounts payable,
  accounts receivable, acls, active directory, agile, ai, airflow, amazon web services, android,
  angular, ansible, api, arabic, artificial intelligence, asp.net, attention to detail, audit,
  auditing, autocad, automation, aws, azure, b2b, b2c, bachelor's degree, back-end, balance sheet,
  bank reconciliation, bartending, big data, bls, blueprint, bookkeeping, branding, budgeting,
  business intelligence, c#, c++, cad, cantonese, care plan, carpentry, case management,
  cash flow, cash handling, catering, catheter, charting, ci/cd, cloud computing, cnc, coaching,
  code review, cold calling, communication, compliance, computer science, computer vision,
  conduit, conflict resolution, continuous integration, contract drafting, copywriting,
  counseling, counselling, cpa, cpr, critical thinking, crm, css, curriculum, customer experience,
  customer service, customer success, customer support, cybersecurity, cycle count, dashboard,
  data entry, data modeling, data modelling, data pipeline, data science, data structure,
  data visualisation, data visualization, data warehouse, databricks, dbt, debugging,
  deep learning, deposition, design system, devops, differentiation, distributed system, django,
  docker, driver's license, driving licence, due diligence, dutch, e-commerce, e-filing,
  early years, ehr, elasticsearch, employee relations, employment law, emr, english, erp, etl,
  experimentation, figma, financial modeling, financial modelling, financial statement,
  fine dining, first aid, food hygiene, food preparation, food safety, forecasting, forklift,
  french, front-end, full-stack, fundraising, gaap, gcp, gdpr, general ledger, german, git,
  github, gitlab, go-to-market, golang, google ads, google analytics, google cloud, graphql,
  haccp, hand tools, health and safety, help desk, high school diploma, hipaa, housekeeping, html,
  hubspot, human resources, hvac, hydraulics, ifrs, illustrator, incident response, indesign,
  infection control, infrastructure as code, internal control, inventory, invoicing, ios, italian,
  iv therapy, japanese, java, javascript, jenkins, jira, journal entry, kafka, kanban, kotlin,
  kpi, kubernetes, lead generation, leadership, lean manufacturing, lesson plan, linux, literacy,
  litigation, llm, logistics, looker, machining, mandarin, market research, master's degree,
  matlab, mba, mechanical ventilation, medical terminology, medication, medication administration,
  mentoring, merchandising, microservice, microsoft office, microsoft word, minute taking,
  mongodb, month-end close, mysql, natural language processing, negotiation, netsuite, networking,
  next.js, node.js, nosql, numeracy, numpy, observability, okr, on-call, onboarding, osha, p&l,
  paid search, paid social, pallet jack, pandas, patient care, patient education, payroll,
  penetration testing, phd, phlebotomy, phonics, photoshop, php, pivot table, plc, pleading,
  plumbing, pmp, pneumatics, point of sale, portuguese, postgresql, power bi, power tools,
  powerpoint, powershell, ppc, pricing, problem solving, procurement, product demo, proofreading,
  prospecting, prototyping, public relations, public speaking, python, pytorch, quality assurance,
  quality control, quickbooks, quota, r&d, react native, reconciliation, recruiting, recruitment,
  redis, regression, rehabilitation, rest api, restful api, roadmap, root cause analysis, ruby,
  ruby on rails, saas, safeguarding, sales cycle, salesforce, sap, scala, scheduling, schematic,
  scrum, seo, six sigma, snowflake, social media, soldering, solidworks, spanish, spark,
  special education, spring boot, sql, statistics, stock control, supply chain, tableau,
  talent acquisition, tax return, team leadership, teamwork, telemetry, tensorflow, terraform,
  time management, triage, troubleshooting, tutoring, typescript, typography, ui, underwriting,
  unit testing, upselling, usability testing, user experience, user interface, user research, ux,
  vat, version control, video editing, vital signs, vue, welding, wireframing, wiring, xero,
  year-end close`);

/** Skills whose names are also ordinary words. */
export const AMBIGUOUS_TERMS = createKeySet('c, excel, go, r, react, rust, swift');

/** Returns the word count of the longest known term that starts at `index`, or 0. */
export function getKnownLength(tokens, index) {
  for (let length = Math.min(MAX_KNOWN_LENGTH, tokens.length - index); length > 0; length -= 1) {
    if (KNOWN_TERMS.has(joinKeys(tokens.slice(index, index + length)))) return length;
  }
  return 0;
}

export function hasKnownTerm(text) {
  return tokenizeText(text).some(
    (token, index, tokens) => AMBIGUOUS_TERMS.has(token.key) || getKnownLength(tokens, index) > 0,
  );
}
