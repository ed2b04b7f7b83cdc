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
  stom wet drg
  rt
  pd apl hna pbro
`);

/** Honorifics that are also given names, initials or words, and need a full stop. */
export const AMBIGUOUS_HONORIFICS = createTermSet(`
  er ar ca eng sri me pr sr med nat pol phil mag dent col hon op av doc ir arch rag sig ts bc hab
  em inform psych chem biol math bw ew techn judge brig amb gor ars uz mim mak muh mec econ gs cik
  assist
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
  mp jp
`);

export const NAME_PARTICLES = createTermSet(`
  van von der den de del della di da do dos das du la le ter ten te op zu bin binti bint bte al el
  ben abu y e st mac af
`);

/** Surnames in romanized Chinese, Korean, South Asian and Southeast Asian names. */
export const ASIAN_SURNAMES = createTermSet(`
  bai cai cao chan chang chao chen cheng cheung chiang chiu cho choi chong chou chow chu chua chung
  cui dai deng ding dong fan fang feng fong fu fung gao goh gu guo han ho hong hou hsieh hsu hu
  huang hwang jang jeong jiang jin jung kang kim koh kuo kwan kwok kwon lai lam lau lee leong leung
  li liang liao lim lin liu lo loh lu luo ng oh ong pan park peng qian qin ren seo shen shi shin
  song su tan tang tay teo tian toh tsai tseng wan wang wee wei wong woo wu xiao xie xu yan yang yao
  yap ye yeh yeo yip yoo yoon yu yuan zeng zhang zhao zheng zhong zhou zhu
  agarwal aggarwal agrawal ahmed ali ansari arora babu bajaj banerjee bansal basu bhat bhatia bhatt
  bose chatterjee chaudhary chauhan chopra choudhary chowdhury das dave desai deshmukh deshpande
  devi dubey dutta garg ghosh goel gowda goyal gupta hasan hegde hossain hussain islam iyer jadhav
  jain jha joshi kapoor kaur khan khanna krishnan kulkarni kumar kumari malhotra malik mehta menon
  mishra mittal modi mukherjee murthy naidu naik nair pandey parekh patel patil pawar pillai prasad
  qureshi rahman raj raja raju rao rathore reddy roy saini saxena sen sethi shah shaikh sharma
  sheikh shetty shinde shukla siddiqui singh sinha soni srinivasan srivastava subramanian thakur
  tiwari trivedi uddin varma verma yadav abdullah bautista gunawan ibrahim ismail kusuma pratama
  santoso saputra setiawan wijaya
  ang bae baek bui byun cha chae chee cheah cheong chew chia chien chin chiou chuang dang dinh du
  duong foo gan ha hao heng heo hoang hsiao hsueh hung huynh hyun im jeon jia jo joo kao khoo ko koo
  ku kwak le lei lew liew ling liou lui ma mak meng moon nam neo ngo nguyen noh ooi pang pham phan
  phua poon quek rhee ryu seah shao shih shim sim sohn son soh suh sun sung tai tam teng teoh tong
  tran truong tsang tsao tso tu vo vu wen weng xiong xue yeung yin yong yuen yun zhan zou
  bhai
`);

/** Surnames that are also role or organization nouns. */
export const NOUN_SURNAMES = createTermSet(`
  barber church driver foreman house judge lodge painter priest ranger reader sheriff singer steel
  steward warden
`);

/** Given names of South Asia and the Middle East, which the generated list covers poorly. */
export const ASIAN_GIVEN_NAMES = createTermSet(`
  abdul abhishek aditya ahmad ajay ajit akash amir amit anand anil anita anjali ankit anup arjun
  arun arvind ashish ashok asif balaji bharat bhavesh chetan deepa deepak dinesh divya faisal farhan
  fatima ganesh gaurav girish gopal hamid hari harish harpreet hassan hemant hitesh imran irfan
  jayesh jitendra kamal karan karthik kavita khalid kiran kishore krishna kunal lakshmi mahesh
  manish manoj meena mohamed mohammad mohammed mohan mohd mohit muhammad mukesh murali naresh naveen
  neha nikhil nilesh nitin omar pankaj pooja pradeep prakash pramod prashant praveen priya rahul
  rajan rajeev rajendra rajesh rajiv rakesh ram ramesh rashid ravi reza rohit sachin saeed salman
  sameer sandeep sanjay santosh saravanan satish senthil shankar shiva shyam siti sneha srinivas
  subhash sudhir sumit sunil sunita suresh syed tariq tushar umesh usman varun venkat venkatesh
  vijay vikas vikram vinay vinod vishal vivek yogesh
  akira daisuke haruki hideo hiroshi hiroyuki kazuo keiko kenji koji makoto masahiro naoki satoshi
  takashi takeshi tomoko yoko yuki yumi alexei andrei dmitry ekaterina sergey svetlana dimitris
  giorgos nikos avi moshe yossi
`);

/** One or two syllables in Pinyin, Wade-Giles, or Korean or Vietnamese romanization. */
export const ROMANIZED_SYLLABLES_PATTERN =
  /^(?:(?:[b-df-hj-np-tw-z]|[cknpstz]h|hs|t[rsz]|ng|v)?[wy]?[aeiou]{1,3}(?:n[gh]?|[ckmlt])?){1,2}$/;

export const SURNAME_SUFFIX_PATTERN =
  /...(?:[sc]k[iay]|wicz|czyk|iak|oglu|sson|sen|nen|[oe]va?|enko|escu|vic|mann|berg|stein|poulos|[aiu]kis|bhai|kar|wala|appa|swamy|rajan|nathan|murthy|ez|[kg]awa|moto|mura|yama|[sz]aki|shima|hara|uchi|kul|korn|porn|chai|wong|wati|[ny]anto|awan)$/;

export const CJK_SURNAME_PATTERN =
  /^[王李张張刘劉陈陳杨楊黄黃赵趙吴吳周徐孙孫马馬朱胡郭何高林罗羅郑鄭梁谢謝宋唐许許韩韓冯馮邓鄧曹彭曾肖萧蕭田董袁潘于蒋蔣蔡余杜叶葉程苏蘇魏吕呂丁任沈姚卢盧姜崔钟鍾谭譚陆陸汪范金石廖贾夏韦付方白邹孟熊秦邱江尹薛段雷侯龙史陶黎贺顾毛郝龚邵万钱严戴莫孔向汤洪赖賴庄莊游詹施柯翁欧歐佐鈴铃伊渡山中小加吉松井木清森池橋]/;
