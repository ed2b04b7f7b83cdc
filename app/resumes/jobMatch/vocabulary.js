import { createKeySet } from './tokenize';

/** Nouns that form one term with the word before them, as in "project management". */
export const PHRASE_HEADS = createKeySet(`
  administration, analysis, analytics, architecture, assessment, care, certificate, certification,
  control, design, development, discovery, engineering, learning, licence, license, maintenance,
  management, marketing, modeling, modelling, monitoring, operations, optimisation, optimization,
  planning, reporting, research, security, strategy, testing, therapy, writing`);

/** Words after which a posting names a skill, as in "experience with Zendesk". */
export const SKILL_PREFIXES = createKeySet(`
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

const TASK_VERBS = `
  achieve, adhere, administer, advise, analyse, analyze, answer, assess, assign, assist, attend,
  bring, build, building, carry, check, clean, collaborate, communicate, complete, conduct,
  contribute, coordinate, create, creating, define, deliver, delivering, develop, developing,
  document, draft, drive, driving, educate, enjoy, ensure, ensuring, establish, evaluate, exceed,
  execute, follow, get, give, greet, grow, growing, handle, help, helping, hire, hiring, hold,
  identify, implement, improve, improving, inspect, install, interpret, join, juggle, keep, know,
  lead, leading, learn, liaise, load, look, looking, love, maintain, maintaining, make, making,
  manage, managing, meet, mentor, monitor, negotiate, operate, organise, organize, oversee, pack,
  participate, partner, pass, perform, pick, plan, prepare, present, process, promote, provide,
  providing, read, receive, repair, report, resolve, respond, review, run, running, seek, seeking,
  serve, set, shape, ship, supervise, support, take, teach, thrive, train, travel, troubleshoot,
  understand, unload, update, use, used, using, validate, want, work, worked, working, write`;

const PERSONAL_QUALITIES = `
  accuracy, accurate, advanced, ambitious, attitude, basic, bilingual, busy, calm, clear,
  committed, compassion, confident, creative, curiosity, curious, current, dedicated, dependable,
  detail-oriented, dignity, direct, discretion, driven, empathy, energetic, engaging, enhanced,
  enthusiasm, enthusiastic, friendly, grit, hard-working, honest, integrity, mindset, organised,
  organized, outstanding, ownership, positive, proactive, punctual, reliable, respect, safe,
  scalable`;

const PEOPLE_AND_SCHEDULES = `
  april, august, bachelor, carer, client, customer, deadline, december, director, doctor, evening,
  family, february, friday, guest, holiday, january, july, june, manager, march, monday, night,
  november, october, overtime, owner, parent, patient, permanent, pharmacist, physician, pupil,
  saturday, september, shift, staff, stakeholder, student, sunday, supplier, temporary, thursday,
  tuesday, user, vendor, wednesday, weekend`;

/** Verbs that open a duty, as in "Prepare reports". */
export const TASK_WORDS = createKeySet(TASK_VERBS);

export const FILLER_WORDS = createKeySet(
  [FUNCTION_WORDS, POSTING_WORDS, TASK_VERBS, PERSONAL_QUALITIES].join(','),
);

/** Words that are a term only as part of a phrase, as in "stakeholder management". */
export const DEPENDENT_WORDS = createKeySet(PEOPLE_AND_SCHEDULES);
