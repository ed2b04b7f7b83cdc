import { createTermSet } from './createTermSet';

export const HONORIFICS = createTermSet(`
  mr mrs ms miss mx dr prof professor doctor sir dame rev fr hon capt col lt maj sgt adv er ar engr
  eng ca shri sri smt herr frau dipl ing inf kfm kffr wirt phys oec mag med dent vet rer nat pol
  phil jur habil h_c univ priv doz fh mme mlle me pr sr sra srta dra lic licda arq mtro mtra enga profa
  dott ssa avv arch geom rag sig ir drs mgr inz hab lek adw av op uzm doc yrd dt ecz bc mudr judr
  rndr phdr mvdr assoc asst dato datuk hj ts
  assist em emer hajah hjh haji datin puan encik cik khun inform psych volksw chem biol math bw ew
  techn rabbi reverend judge cdr lcdr cpt brig amb atty ogr gor ars uz dyt psk mim muh mak smmm mec
  psic arqta abg abog econ mtr ths pgs gs
  stom wet drg rt maitre cllr revd ks kan mmag lcdo lcda kpt podinsp nadkom vaidya thiru tmt selvi rtn
  gen ssg sfc msg cpl adm wg gp pastor imam
  pd apl hna pbro д_р проф доц инж δρ
  canon justice lion major cs cma ustad alhaj sou pt pandit cap mjr pplk plk por sierz asp rez od cr
  dh др καπτ
`);

/** Honorifics that are also given names, initials or words, and need a full stop. */
export const AMBIGUOUS_HONORIFICS = createTermSet(`
  er ar ca eng sri me pr sr med nat pol phil mag dent col hon op av doc ir arch rag sig ts bc hab
  em inform psych chem biol math bw ew techn judge brig amb gor ars uz mim mak muh mec econ gs cik
  assist lek wet maj ing kan gen wg gp selvi vaidya thiru pastor imam
  canon justice lion major cs cma sou pt pandit cap por asp rez od cr
`);

/** Degrees and professional certifications that follow a name. */
export const POST_NOMINALS = createTermSet(`
  phd dphil md dds dmd dvm do od dc dpt dpm pharmd psyd edd jd llb llm esq mba emba msc bsc ma ba ms
  bs mfa mph mpa msw med meng beng btech mtech be bcom mcom barch mbbs bds mds bams bhms dnb dgo
  frcs mrcp frcp facs facp rn bsn msn np aprn fnp lmt lcsw lmft lpc rd pt cpa cfa cfp clu chfc cma
  cia aca acca fca fcca cissp cisa pmp pe peng ceng aia riba asid leed ap mrics frics gri crs abr
  ccim sres sphr phr cic cpcu obe mbe cbe kc qc hons ing faap faia cpm cissp se st sh mm mt msi skom spd
  dsc scd dba drph dnp mha mhs msee msce mse bse bsee mcs mca bca bba pgdm mphil mla mls mlis mdiv
  dmin ias ips ifs irs mimeche miet mieee fieee fice mistructe mciob cipd mcipd fcipd acma fcma acs
  fcs cgma cta dippfs frsa freng frs frcog mrcog mrcgp mrcs facc facog faan fache faad crna cnm otr
  atc cscs rdn rph lac lpcc ncc bcba cism ccna ccnp ccie mcse itil csm cmp cae cfre cha chme shrm
  lutcf ricp cima crpc aif sior cpsm aicp asla ncarb iida pls eit msp mkom mpd mkes mhum spsi ssi
  ssos apt usaf usn usmc ret
  mp jp tep dme dce dee mnse vsm avsm retd pgdip bhsc bpharm mpharm dpharm amie mie fie ктн дмн кмн кэн дтн
  mnaea marla fistd frse frsc mrsc mrtpi mcim fcim miee mice cmiosh mbcs mbacp mcsp mrcvs rehs aud
  lmhc licsw lcpc ccc cde crnp apn
`);

export const NAME_PARTICLES = createTermSet(`
  van von der den de del della di da do dos das du la le ter ten te op zu bin binti bint bte al el
  ben abu y e st mac af
  zur des las los ibn ap av dela delle degli vom بن بنت
`);

export const GENERATION_PATTERN = /^(?:jn?r|sn?r|ii|iii|iv)$/;

/** Occupations that follow a name after a comma and have no typical ending. */
export const OCCUPATIONS = createTermSet(`
  agent artist attorney broker chair chef coach editor head judge lawyer lead mayor notary nurse
  owner partner pastor pilot realtor retired sales tutor author ceo cfo coo cto cio cmo vp avocat abogado abogada notaire notar
`);

/** Romanized Chinese surnames that are rarely given names. */
export const CHINESE_SURNAMES = createTermSet(`
  cai cao chen cheng deng gao guo hsu hu huang jiang li liang liu luo tang tsai wang wu xie xu yang
  zeng zhang zhao zheng zhou zhu
`);

/** Other romanized Chinese and Korean surnames, some of which are also given names. */
export const EAST_ASIAN_SURNAMES = createTermSet(`
  chan chang cheung cho choi chong chow chua goh han he ho hwang jang jeong jung kang kim ko koh kwon
  lam lau lee leung lim lin lo lu ma ng oh ong park seo shin song su sun tan teo wong yap yeo yoon yu
`);

/** In order of frequency. */
export const VIETNAMESE_SURNAMES = createTermSet(`
  nguyen tran le pham huynh hoang phan vu vo dang bui do ho ngo duong ly dinh truong trinh
`);

/** Frequent first surnames of Spanish and Portuguese names, apart from those that end in "ez". */
export const IBERIAN_SURNAMES = createTermSet(`
  garcia diaz ruiz moreno munoz romero navarro torres ramos serrano molina morales ortega ortiz
  delgado castro castillo flores rivera vargas herrera medina aguilar mendoza silva santos oliveira
  souza sousa pereira ferreira costa rodrigues almeida carvalho gomes ribeiro
`);

/** Chinese, Japanese and Korean surnames of several characters. */
export const COMPOUND_CJK_SURNAMES = new Set(
  `欧阳 歐陽 司马 司馬 诸葛 諸葛 上官 司徒 东方 東方 皇甫 令狐 慕容 夏侯 남궁 황보 제갈 선우 독고 사공
  佐藤 鈴木 高橋 田中 伊藤 渡辺 渡邊 山本 中村 小林 加藤 吉田 山田 山口 松本 井上 木村 斎藤 清水 山崎
  池田 橋本 阿部 石川 山下 中島 石井 小川 前田 岡田 藤田 後藤 近藤 村上 遠藤 青木 坂本 福田 太田 西村
  藤井 岡本 藤原 三浦 中野 中川 原田 松田 竹内 小野 田村 中山 和田 石田 森田 上田 内田 柴田 酒井 宮崎
  佐々木 長谷川 五十嵐 久保田 小野寺 大久保 小笠原 佐久間 長谷部 宇佐美`.split(/\s+/),
);

/** Given names with the nicknames that are not simply their first three or more letters. */
export const NICKNAME_GROUPS = `
  robert/bob/rob/bobby william/bill/billy/will richard/rick/dick james/jim/jimmy john/jack/johnny
  michael/mike thomas/tom anthony/tony joseph/joe david/dave stephen/steven/steve andrew/andy/drew
  edward/ted/eddie charles/chuck/charlie nicholas/nick elizabeth/liz/beth/betty margaret/maggie/peggy
  katherine/catherine/kate/katie/kathy susan/sue rebecca/becky jennifer/jenny deborah/debbie
  alexander/sasha francisco/paco jose/pepe
`
  .trim()
  .split(/\s+/)
  .map((group) => group.split('/'));
