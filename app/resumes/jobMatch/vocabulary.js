import { createKeySet } from './tokenize';

/** Nouns that form one term with the word before them, as in "project management". */
export const PHRASE_HEADS = createKeySet(`
  accounting, administration, analysis, analytics, architecture, assessment, automation, care,
  certificate, certification, control, coordination, design, development, discovery,
  documentation, engineering, governance, inspection, installation, integration, learning,
  licence, license, maintenance, management, marketing, migration, modeling, modelling,
  monitoring, operations, optimisation, optimization, planning, processing, programming,
  recognition, repair, reporting, research, safety, security, strategy, testing, therapy,
  law, ordering, permit, preparation, production, sanitation, training, writing`);

/** Words after which a clause names skills, as in "experience with Zendesk". */
export const ENGLISH_SKILL_CUES = `
  background in, certified in, degree in, experience in, experience of, experience using,
  experience with, expertise in, familiar with, familiarity with, fluency in, fluent in,
  knowledge of, proficiency in, proficiency with, proficient in, proficient with, skilled in,
  exposure to, such as, understanding of`;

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
  acceptable, applicable, approved, established, exempt, institutional, non-exempt, personality,
  federal, hourly, local, state, constant, continuous, major, minor, ongoing, operating, stack, tech, typical,
  ability, able, activity, additional, advantage, am, applicant, application, apply, appropriate,
  area, asset, assigned, background, based, beneficial, benefit, best, bonus, business, candidate,
  capable, career, ceo, cfo, closely, colleague, comfortable, company, competitive, complex,
  concept, coo, cto, culture, cv, daily, day, day-to-day, deep, degree, demonstrate, demonstrated,
  department, description, desirable, desired, duty, dynamic, effective, effectively,
  efficient, eligible, employee, employer, end-to-end, environment, equipment, equivalent,
  essential, etc, eu, excellent, exceptional, exciting, experience, experienced, expert,
  expertise, extensive, external, familiar, familiarity, fast, fast-paced, field, flexible,
  fluency, fluent, full-time, function, general, gmbh, goal, good, great, growth, hands-on, high,
  high-quality, highly, hour, hybrid, ideal, ideally, ii, iii, impact, inc, include, including,
  industry, initiative, internal, interpersonal, issue, job, junior, key, knowledge, large, level,
  limited, llc, location, ltd, mandatory, member, method, minimum, minute, mission, modern, month,
  motivated, multiple, necessary, need, needed, new, nice, nice-to-have, objective, offer, office,
  on-site, opportunity, oral, organization, part, part-time, passion, passionate, people, person,
  please, plus, pm, position, practice, preferably, preferred, previous, principle, prior,
  procedure, process, professional, proficiency, proficient, project, proven, pto, qualification,
  quality, record, related, relevant, remote, require, required, requirement, responsibility,
  responsible, result, resume, role, routine, salary, self-starter, senior, service, similar,
  skill, skilled, solid, solution, special, standard, strong, success, successful, system, task,
  team, technical, technique, technology, thing, time, tool, track, uk, understanding, us, usa,
  valid, variety, various, verbal, vp, way, week, world, written, year`;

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
  obtain, possess, understand, unload, update, use, used, using, validate, want, work, worked, working, write`;

const PERSONAL_QUALITIES = `
  accountability, accuracy, accurate, advanced, ambitious, attitude, basic, bilingual, busy, calm,
  clear, collaborative, committed, compassion, confident, courtesy, creative, curiosity, curious,
  current, dedicated, dependable, detail-oriented, dignity, direct, discretion, driven, empathy,
  energetic, engaging, enhanced, enthusiasm, enthusiastic, flexibility, friendly, grit,
  hard-working, honest, honesty, humility, independently, initiative, innovation, innovative,
  integrity, judgement, judgment, maintainable, mindset, organised, organized, outstanding,
  ownership, patience, positive, proactive, professionalism, punctual, reliable, respect, robust,
  cheerful, neat, orderly, tidy, upbeat,
  safe, scalable, secure, self-motivated, tact, timely, warmth, willing, willingness`;

const PEOPLE_AND_SCHEDULES = `
  designer, developer, engineer, leader, peer, specialist, supervisor, technician, visitor,
  april, august, bachelor, carer, client, customer, deadline, december, director, doctor, evening,
  family, february, friday, guest, holiday, january, july, june, manager, march, monday, night,
  november, october, overtime, owner, parent, patient, permanent, pharmacist, physician, pupil,
  saturday, september, shift, staff, stakeholder, student, sunday, supplier, temporary, thursday,
  tuesday, user, vendor, wednesday, weekend`;

const GENERIC_NOUNS = `
  attendance, basis, fashion, guideline, law, manner, matter, policy, regulation, rule`;

/** Verbs that open a duty, as in "Prepare reports". */
export const TASK_WORDS = createKeySet(TASK_VERBS);

export const ENGLISH_FILLER_WORDS = createKeySet(
  [FUNCTION_WORDS, POSTING_WORDS, TASK_VERBS, PERSONAL_QUALITIES].join(','),
);

/** Words that are a term only as part of a phrase, as in "stakeholder management". */
export const DEPENDENT_WORDS = createKeySet([PEOPLE_AND_SCHEDULES, GENERIC_NOUNS].join(','));

/** Nouns that end a job title. */
export const OCCUPATION_PATTERN =
  /(?:[eo]r|ist|ant|ent|ian|ive|nurse|chef|lead|head|architect|analyst|associate|clerk|mechanic)$/;
