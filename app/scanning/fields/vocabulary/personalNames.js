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

export const JAPANESE_SURNAMES = createTermSet(`
  佐藤 鈴木 高橋 田中 伊藤 渡辺 渡邊 渡邉 山本 中村 小林 加藤 吉田 山田 山口 松本 井上 木村 斎藤
  斉藤 齋藤 清水 山崎 池田 橋本 阿部 石川 山下 中島 石井 小川 前田 岡田 長谷川 藤田 後藤 近藤 村上 遠藤
  青木 坂本 福田 太田 西村 藤井 金子 岡本 藤原 三浦 中野 中川 原田 松田 竹内 小野 田村 中山 和田 石田
  森田 上田 内田 柴田 酒井 宮崎 横山 高木 安藤 宮本 大野 小島 工藤 谷口 今井 高田 丸山 増田 杉山 村田
  大塚 小山 藤本 平野 新井 河野 上野 武田 野口 松井 千葉 菅原 岩崎 久保 木下 佐野 野村 松尾 菊地 菊池
  杉本 市川 古川 大西 島田 水野 桜井 櫻井 高野 渡部 吉川 山内 西田 飯田 西川 小松 北村 安田 五十嵐 川口
  平田 中田 久保田 服部 岩田 土屋 川崎 福島 本田 樋口 秋山 田口 永井 山中 中西 吉村 川上 石原 大橋 松岡
  馬場 浜田 森本 星野 矢野 浅野 大久保 松下 吉岡 小池 野田 荒木 大谷 内藤 松浦 熊谷 黒田 尾崎 永田 川村
  望月 田辺 松村 荒井 堀内 大島 平井 早川 菅野 栗原 西山 広瀬 横田 石橋 岩本 萩原 片山 関口 宮田 大石
  本間 高山 須藤 岡崎 小田 吉野 鎌田 伊東 篠原 上原 小西 松原 福井 成田 古賀 大森 小泉 奥村 内山 沢田
  桑原 三宅 片岡 川島 富田 杉浦 八木 奥田 松永 北川 河合 平山 白石 今村 中尾 小沢 青山 牧野 寺田 渋谷
  岡村 児玉 坂口 大山 河村 多田 小野寺 宮下 小笠原 竹田 足立 村山 天野 坂井 西尾 杉田 坂田 小原 豊田
  角田 武藤 河原 根本 関根 水谷 中井 森下 神田 塚本 佐久間 植田 飯塚 安部 前川 山根 浅井 白井 宮川 岡部
  大川 長田 堀田 松崎 飯島 榎本 稲垣 若林 森山 金沢 江口 神谷 中谷 畠山 細川 及川 安達 今野 三上 西野
  土井 田島 長谷部 越智 瀬戸
`);

/** A frequent surname, or a middle name that marks the gender, in a name of up to five syllables. */
export const VIETNAMESE_NAME_PATTERN =
  /^(?:(?:nguyễn|trần|lê|phạm|hoàng|huỳnh|phan|vũ|võ|đặng|bùi|đỗ|hồ|ngô|dương|lý|đinh|trương|trịnh|đào|đoàn|lương|mai|tạ|lâm|vương|cao|hà|lưu|tô|thái|chu|phùng|đàm|nghiêm|quách|kiều|tống|tôn)|\p{L}+ (?:thị|văn))(?: \p{L}+){1,3}$/iu;
