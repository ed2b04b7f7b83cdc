import { createTermSet } from '../../../contacts/vocabulary/createTermSet';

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
  barber church driver foreman goldsmith house judge lodge painter priest ranger reader sheriff
  singer steel steward warden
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
  /...(?:[sc]k[iay]|wicz|czyk|iak|oglu|sson|sen|nen|[oe]va?|enko|escu|vic|mann|berg|stein|poulos|[aiu]kis|bhai|kar|wala|appa|swamy|rajan|nathan|murthy|ez|[kg]awa|moto|mura|yama|[sz]aki|shima|hara|uchi|kul|korn|porn|chai|wong|wati|[ny]anto|awan|[ое]ва?|ина?|[сц]к(?:ии|ая|и|а)|енко|[чн]ук|[ив]ич|ић|[оеі]вна|πουλο[ςυ]|[αι][κδ]η|[αι][κδ]ης|ιου|ατος|ογλου)$/;

export const CJK_SURNAME_PATTERN =
  /^[王李张張刘劉陈陳杨楊黄黃赵趙吴吳周徐孙孫马馬朱胡郭何高林罗羅郑鄭梁谢謝宋唐许許韩韓冯馮邓鄧曹彭曾肖萧蕭田董袁潘于蒋蔣蔡余杜叶葉程苏蘇魏吕呂丁任沈姚卢盧姜崔钟鍾谭譚陆陸汪范金石廖贾夏韦付方白邹孟熊秦邱江尹薛段雷侯龙史陶黎贺顾毛郝龚邵万钱严戴莫孔向汤洪赖賴庄莊游詹施柯翁欧歐簡顏温溫連傅紀康佐鈴伊渡山中小加吉松井木清森池橋김이박최정강조윤장임한오서신권황안송류전홍고문양손배백허유남심노하곽성차주우구민나진지엄채원천방공현함변염여추도소석선설마길연위표명기반왕금옥육인맹제모탁국]/;
