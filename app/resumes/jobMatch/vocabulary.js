import { joinKeys, tokenize } from './tokenize';

const createKeySet = (list) =>
  new Set(list.split(',').map((term) => joinKeys(tokenize(term.trim()))));

/** Skills that count as key terms at their first mention. */
export const KNOWN_TERMS = createKeySet(`
  .net, a/b testing, accessibility, accounting, accounts payable, accounts receivable, agile, ai,
  android, angular, api, artificial intelligence, asp.net, attention to detail, auditing, autocad,
  automation, aws, azure, b2b, b2c, bookkeeping, budgeting, business intelligence, c#, c++, cad,
  cash flow, ci/cd, cloud computing, coaching, code review, cold calling, communication,
  compliance, computer science, computer vision, conflict resolution, continuous integration,
  copywriting, cpr, critical thinking, crm, css, customer experience, customer service,
  customer success, customer support, cybersecurity, data pipeline, data science, data structure,
  data visualisation, data visualization, data warehouse, design system, devops,
  distributed system, django, docker, driver's license, driving licence, due diligence,
  e-commerce, elasticsearch, erp, etl, excel, experimentation, figma, financial modeling,
  financial modelling, first aid, food safety, forecasting, forklift, fundraising, gaap, gcp,
  gdpr, git, go-to-market, golang, google analytics, google cloud, graphql, health and safety,
  hipaa, html, hubspot, human resources, ifrs, illustrator, incident response, infection control,
  infrastructure as code, ios, java, javascript, jira, kafka, kanban, kotlin, kpi, kubernetes,
  lead generation, leadership, linux, logistics, looker, market research, matlab, mba, mentoring,
  microservice, microsoft office, mongodb, mysql, natural language processing, negotiation,
  node.js, nosql, okr, onboarding, p&l, patient care, payroll, photoshop, php, pmp, postgresql,
  power bi, powerpoint, pricing, problem solving, procurement, prototyping, public relations,
  public speaking, python, pytorch, quality assurance, quality control, quickbooks, r&d, react,
  react native, reconciliation, redis, rest api, roadmap, ruby, ruby on rails, rust, saas,
  salesforce, sap, scala, scrum, seo, six sigma, social media, spring boot, sql, statistics,
  supply chain, swift, tableau, team leadership, tensorflow, terraform, troubleshooting,
  typescript, ui, user experience, user interface, ux, version control, vue, wireframing`);

/** Nouns that form one term with the word before them, as in "project management". */
export const PHRASE_HEADS = createKeySet(`
  administration, analysis, analytics, architecture, assessment, care, design, development,
  discovery, engineering, learning, maintenance, management, marketing, operations, optimisation,
  optimization, planning, reporting, research, security, strategy, testing, writing`);

/** Programming languages that are also ordinary words. They count only as an item of a list. */
export const AMBIGUOUS_TERMS = createKeySet('c, go, r');

/** Words after which a posting names a skill, as in "experience with Zendesk". */
export const SKILL_CUES = createKeySet(`
  background in, certified in, degree in, experience in, experience of, experience using,
  experience with, expertise in, familiar with, familiarity with, fluency in, fluent in,
  knowledge of, proficiency in, proficiency with, proficient in, proficient with, skilled in,
  such as, understanding of`);

const FUNCTION_WORDS = `
  a, about, above, across, after, all, along, alongside, already, also, always, am, among, an,
  and, another, any, are, around, as, at, be, because, been, before, being, below, between,
  beyond, both, but, by, can, could, do, does, doing, during, e, each, eg, either, etc, even,
  every, everyone, everything, few, for, from, g, had, has, have, having, he, her, here, his, how,
  i, ie, if, in, into, is, it, its, just, least, less, like, many, may, me, might, more, most,
  much, must, my, no, not, now, of, off, often, on, once, only, or, other, our, out, over, own,
  per, same, several, shall, she, should, so, some, someone, such, than, that, the, their, them,
  then, there, these, they, this, those, through, throughout, to, too, toward, under, up, upon,
  us, very, via, was, we, well, were, what, when, where, whether, which, while, who, whose, why,
  will, with, within, without, would, you, your, one, two, three, four, five, six, seven, eight,
  nine, ten, first`;

const POSTING_WORDS = `
  ability, able, advantage, applicant, application, apply, area, background, based, benefit, best,
  bonus, candidate, career, closely, colleague, comfortable, company, competitive, complex,
  culture, daily, day, day-to-day, deep, degree, demonstrated, description, desirable, desired,
  duty, dynamic, effective, effectively, employee, employer, end-to-end, environment, equivalent,
  essential, excellent, exceptional, exciting, experience, experienced, expert, expertise,
  familiar, familiarity, fast, fast-paced, field, flexible, fluency, fluent, full-time, good,
  great, hands-on, high, high-quality, highly, hour, hybrid, ideal, ideally, include, including,
  job, junior, key, knowledge, large, level, location, ltd, inc, member, minimum, mission, month,
  motivated, multiple, need, needed, new, nice, nice-to-have, offer, office, on-site, opportunity,
  part, part-time, passion, passionate, people, person, please, plus, position, practice,
  preferably, preferred, previous, prior, professional, proficiency, proficient, proven,
  qualification, record, related, relevant, remote, require, required, requirement,
  responsibility, responsible, role, salary, self-starter, senior, similar, skill, skilled, solid,
  strong, successful, team, thing, time, tool, track, understanding, valid, verbal, way, week,
  world, written, year`;

const GENERIC_VERBS = `
  administer, analyse, analyze, assess, conduct, coordinate, educate, evaluate, monitor, oversee,
  assist, bring, build, building, collaborate, contribute, create, creating, define, deliver,
  delivering, develop, developing, drive, driving, ensure, ensuring, get, give, grow, growing,
  help, helping, hire, hiring, identify, implement, improve, improving, join, keep, know, lead,
  leading, look, looking, love, maintain, maintaining, make, making, manage, managing, meet,
  perform, prepare, provide, providing, run, running, seek, seeking, set, shape, take, understand,
  use, used, using, want, work, worked, working, write`;

export const FILLER_WORDS = createKeySet([FUNCTION_WORDS, POSTING_WORDS, GENERIC_VERBS].join(','));
