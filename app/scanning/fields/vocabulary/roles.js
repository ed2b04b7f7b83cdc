import { createTermSet } from '../../../contacts/vocabulary/createTermSet';

/** Nouns that name a position or profession. */
export const ROLES = createTermSet(`
  accountant actor actress actuary adjuster administrator adviser advisor advocate agent ambassador
  analyst anchor animator appraiser apprentice arborist architect archivist artist assessor
  assistant associate attache attorney auctioneer auditor author banker barista barrister bartender
  beautician blogger bookkeeper broker buyer captain caregiver carpenter cashier caterer chair
  chairman chairperson chairwoman chancellor chaplain chauffeur chef chemist chief chiropractor
  choreographer cinematographer clerk clinician coach cofounder colonel columnist commander
  commissioner composer comptroller concierge conductor consul consultant controller coordinator
  copywriter correspondent councillor councilmember counsel counsellor counselor creator curator
  dean decorator dentist deputy designer detective developer dietician dietitian director dispatcher
  doula draftsman draughtsman economist editor educator electrician engineer entrepreneur
  esthetician estimator evangelist examiner executive expert facilitator fellow filmmaker florist
  foreman founder freelancer gardener generalist governor guitarist hairdresser hairstylist handyman
  head headmaster herbalist hygienist illustrator incharge in_charge inspector installer instructor
  intern interpreter inventor investigator investor journalist judge landscaper lawyer lead leader
  lecturer liaison librarian lieutenant machinist magician manager marketer mayor mechanic mediator
  member mentor merchandiser midwife minister musician negotiator notary nurse nutritionist
  officer operator optician optometrist organiser organizer originator orthodontist owner painter
  paralegal partner pastor pediatrician paediatrician pharmacist photographer physician physicist
  pianist pilot planner plumber postdoc practitioner presenter president principal processor
  producer professor programmer promoter proprietor proprietress provost psychiatrist publicist
  publisher purchaser realtor receptionist recruiter rector registrar rep reporter representative
  researcher salesman salesperson scholar scientist sculptor secretary senator sergeant shareholder
  singer solicitor sommelier speaker specialist spokesperson statistician strategist student stylist
  superintendent supervisor surgeon surveyor teacher technician teller tester trader trainee trainer
  translator treasurer trustee tutor underwriter veterinarian videographer volunteer webmaster
  welder writer candidate scrum_master tour_guide loan_officer exec engr asst dir sales_mgr general_mgr gen_mgr asst_mgr project_mgr service_mgr marketing_mgr
  ceo cfo coo cto cio cmo cso cpo cro cco cdo ciso chro vp svp evp avp gm agm dgm

  anwalt anwaltin apotheker apothekerin architekt architektin arzt arztin aussendienst dozent
  dozentin direktor direktorin doktorand doktorandin einkaufer facharzt facharztin fotograf
  fotografin geschaftsfuhrer geschaftsfuhrerin geschaftsfuhrung geschaftsleitung gesellschafter
  grunder grunderin heilpraktiker heilpraktikerin inhaber inhaberin ingenieur ingenieurin leiter
  leiterin leitung mitarbeiter mitarbeiterin mitglied notar notarin prasident prasidentin prokurist
  prokuristin redakteur redakteurin referent referentin sachverstandiger vorsitzende vorsitzender
  vorstand wirtschaftsprufer

  acheteur adjoint adjointe administrateur agente analyste animateur architecte artiste assistante
  associe associee attachee avocat avocate cadre charge_de charge_d chargee chercheur chercheuse
  cofondateur comptable concepteur conseiller conseillere consultante coordinateur coordinatrice
  coordonnateur courtier delegue deleguee dentiste developpeur directeur directrice dirigeant
  enseignant fondateur fondatrice formateur formatrice gerant gerante gestionnaire graphiste
  infirmier infirmiere ingenieure journaliste kinesitherapeute maitre_de medecin negociateur notaire
  osteopathe pdg pharmacien photographe presidente professeur proprietaire psychologue redacteur
  representant responsable secretaire specialiste stagiaire technicien traducteur traductrice

  abogada abogado administrador administradora analista arquitecta arquitecto asesor asesora
  asistente auxiliar catedratico cirujano consejero consultor consultora contador contadora
  coordinador coordinadora delegado desarrollador directora disenador disenadora docente ejecutiva
  ejecutivo encargada encargado especialista fotografa fotografo fundador fundadora cofundador
  gerente gestor gestora ingeniera ingeniero investigador investigadora jefa jefe medica medico
  notario nutriologa odontologa odontologo periodista profesor profesora programador propietaria
  propietario psicologa psicologo representante secretaria secretario socia socio subdirector
  subgerente supervisora tecnico vendedor vendedora vicepresidente

  advogada advogado arquiteta arquiteto assessora assistente chefe cirurgia cirurgiao comprador
  coordenador coordenadora corretor corretora dentista desenvolvedor diretor diretora engenheira
  engenheiro executiva executivo fisioterapeuta jornalista nutricionista pesquisador pesquisadora
  professora proprietaria proprietario responsavel superintendente terapeuta

  addetta addetto amministratore amministratrice architetto avvocato commercialista consigliere
  consulente coordinatore direttore direttrice dirigente fondatore fondatrice geometra giornalista
  impiegato ingegnere notaio professore progettista ragioniere responsabile ricercatore segretaria
  specialista titolare

  adviseur advocaat bedrijfsleider eigenaar eigenaresse fotograaf hoofd hoogleraar makelaar
  medewerker medewerkster notaris onderzoeker ontwerper oprichter tandarts vennoot
  vertegenwoordiger voorzitter zaakvoerder

  adiunkt adwokat analityk asystent asystentka czlonek doradca dyrektor handlowiec inspektor
  inzynier kierownik konsultant konsultantka koordynator ksiegowa ksiegowy lekarz menadzer menedzer
  notariusz pelnomocnik posrednik prawnik prezes programista projektant projektantka prokurent
  przedstawiciel radca rzeczoznawca specjalista specjalistka stomatolog technik technolog tlumacz
  wiceprezes wlasciciel wlascicielka wspolnik zalozyciel zastepca

  amiri asistani avukat baskan baskani danisman danismani direktoru doktoru egitmen gorevlisi hekimi
  koordinatoru kurucu kurucusu memuru mimar mimari mudur muduru muhendis muhendisi musavir musaviri
  ogretmeni ortagi ortak sahibi sefi sorumlusu tasarimci teknikeri teknisyeni temsilcisi uyesi uzman
  uzmani yardimcisi yetkilisi yonetici yoneticisi yonetmeni

  advokat agare asiantuntija daglig_leder ejer forsker grundare ingenior ingenjor insinoori johtaja
  konsulent konsult leder paallikko radgivare radgiver saljare selger vd yrittaja
  jednatel jednatelka konatel majitel manazer manazerka obchodnik poradce predseda reditel
  reditelka riaditel vedouci veduci zastupce igazgato mernok tanacsado tulajdonos ugyvezeto vezeto
  direktur dosen kepala ketua komisaris konsultan manajer pemilik pengarah pengurus pegawai
  eksekutif jurutera pensyarah giam_doc truong_phong nhan_vien chuyen_vien ky_su chu_tich
  admiral aide alderman assemblyman chairlady co_owner co_ordinator commodore congressman congresswoman constable
  coroner courier custodian deacon demonstrator diplomat docent driver envoy ethnographer
  firefighter fundraiser goldsmith groomer guru headmistress headteacher host hostess imam innkeeper
  integrator jeweler masseuse modeler ombudsman paramedic pathologist physio preacher priest
  prosecutor rabbi ranger reader restaurateur saleswoman scout sheriff steward storyteller
  superviser technologist therapist trooper undersecretary vicar warden wrangler member_of_technical
  tech_lead smts pmts cxo cbo cgo cfe dekan dekanin kanzler kanzlerin rektor rektorin sprecher
  sprecherin hebamme friseurin friseur professorin burgermeister vorstandin syndikus assistenz
  cheffe conseil_en doctorant doctorante doyen maire gerants huissier infographiste psychiatre
  alcalde alcaldesa apoderado becario decano decana doctorando licenciado maestra perito presidenta
  procurador promotor promotora rectora subdirectora subsecretario tesorero titular kinesiologo
  pediatra dyrektora kierownika prezesa dziekan prodziekan prorektor naczelnik burmistrz wojt
  opiekun ekspert architektka fizjoterapeuta wykladowca doktorant komornik inzyniera kosmetolog
  dietetyk psycholog geodeta dekani rektoru bashekim operatoru analisti psikolog diyetisyen eczaci
  veteriner hekim tekniker teknisyen lideri vekili sekretaris staf wakil bendahara pimpinan
  penasihat penolong setiausaha timbalan juruteknik peguam akauntan pengerusi pho_phong ke_toan
  giang_vien quan_ly luat_su bac_si
  c_e_o c_f_o c_o_o c_t_o v_p g_m doctor_of
  barber grafiker grafikerin isletmeci orthophoniste
  optisyen oberrat oberratin regierungsrat studienrat lehrer lehrerin
  truong_nhom truong_ban cua_hang_truong dai_dien tro_ly thu_ky kien_truc_su duoc_si hieu_truong co_van
  директор директора менеджер мениджър менаџер руководитель керівник ръководител руководилац начальник
  началник заместитель заступник заместник заменик специалист спеціаліст фахівець инженер інженер
  инжењер бухгалтер счетоводител адвокат юрист юрисконсульт нотариус врач лікар лекар дизаинер
  архитектор консультант консултант представитель представник представител президент председатель
  голова председател председник управляющии управител основатель засновник учредитель владелец власник
  собственик партнер профессор професор доцент сотрудник эксперт експерт агент риэлтор риелтор брокер
  мастер фотограф аналитик разработчик программист советник помощник секретарь администратор
  координатор заведующии заведующая стилист тренер преподаватель технолог
  διευθυντης διευθυντρια συμβουλος δικηγορος μηχανικος υπευθυνος υπευθυνη προεδρος αντιπροεδρος
  λογιστης καθηγητης καθηγητρια αρχιτεκτων αρχιτεκτονας προισταμενος προισταμενη ιδιοκτητης χειρουργος
  ιατρος συμβολαιογραφος φαρμακοποιος πωλητης στελεχος γραμματεας τεχνικος ειδικος μεσιτης
  acupuncturist aesthetician agronomist apiarist audiologist baker beekeeper blacksmith bookbinder
  brewer bricklayer builder butcher cabinetmaker calligrapher cantor ceramicist cleaner climber
  colorist colourist convener convenor conveyancer corporator dealer distiller dj dressmaker driller
  embalmer entertainer farmer farrier fitter glazier guide harbormaster healer homeopath homoeopath
  horticulturist joiner landlady landlord linguist locksmith luthier marshal mason milliner mixer
  moderator naturopath osteopath outfitter plasterer potter puppeteer roofer seamstress skipper
  soloist stonemason tailor tattooist tiler tuner undergraduate upholsterer watchmaker weaver
  winemaker woodworker autor autorin institutsvorstand tischler schreiner optiker verteidiger
  verteidigerin dolmetscher ubersetzer ubersetzerin artisan ebeniste fleuriste menuisier plombier
  electricien tapissier tapissiere coiffeur coiffeuse interprete barbero enologo estilista traductor
  traductora veterinario veterinaria terapista assessore chirurgo educatore liutaio tannlege
  tandlage tandlaege lakare lege arkitekt arkitektur delagare hambaarst juhataja juht vadovas vadove
  direktorius direktore vaditajs sef decan inginer suradnik suradnica voditelj voditeljica mester
  tanar instruktor instruktorka fotografka lektor aktor mistrz ordynator posel radny radna soltys
  syndyk kanclerz przewodniczacy przewodniczaca przewodnik audytor rewident spedytor komendant
  oficer sekretarz skarbnik trener trenerka stylistka kosmetyczka menedzerka kierowniczka dyrektorka
  doradczyni pielegniarka polozna weterynarz kurator redaktor dziennikarz kustosz phong_vien
  bien_tap_vien nha_thiet_ke nhiep_anh_gia tai_xe nghe_nhan cong_chung_vien giam_sat tu_van_vien
  chu_co_so chu_nhiem huong_dan_vien ky_thuat_vien kiem_toan_vien giao_vien huan_luyen_vien
  lap_trinh_vien doi_truong to_truong vien_truong truong_khoa truong_dai_dien uy_vien sang_lap
  can_bo nghien_cuu_vien giao_su bi_thu chanh_van_phong электрик замерщик барбер управляющая
  предприниматель підприємець нотаріус ріелтор репетитор переводчик перекладач редактор журналист
  журналіст режиссер продюсер художник конструктор инструктор инспектор інспектор прораб механик
  экономист економіст аудитор оценщик логист закупщик товаровед суперваизер визажист парикмахер
  массажист маистер хирург хірург педиатр декан ректор проректор депутат глава завідувач завідуючии
  доцентка викладач науковии_співробітник співробітник радник помічник власниця засновниця
  сооснователь сътрудник сарадник саветник съветник архитект архітектор архитекта инжењерка
  директорка комерцијалиста референт организатор διαχειριστης αντιπροσωπος αντιπροσωπεια οδοντιατρος
  φυσικοθεραπευτης φωτογραφος γραφιστας αναλυτης προγραμματιστης ερευνητης ερευνητρια λεκτορας
  δημοσιογραφος ασφαλιστης μεταφραστρια συντονιστης εκπροσωπος βοηθος υπαλληλος
  αντιδημαρχος δημαρχος
  horloger horlogere trinh_duoc_vien truong_bo_phan κομμωτρια κομμωτης κτηματομεσιτης
`);

/** Endings of compound role nouns, such as "Vertriebsleiter" and "cardiologist". */
export const ROLE_SUFFIX_PATTERN =
  /...(?:manager|managerin|director|engineer|designer|developer|president|consultant|officer|founder|specialist|executive|ologist|therapist|lehrer|lehrerin|inhaber|inhaberin|fachmann|fachfrau|fachkraft|angestellter?|sekretarin|planer|planerin|leiter|leiterin|berater|beraterin|fuhrer|fuhrerin|anwalt|anwaltin|arzt|arztin|meister|meisterin|ingenieur|kaufmann|kauffrau|techniker|referent|referentin|assistent|assistentin|bearbeiter|bearbeiterin|entwickler|makler|maklerin|beauftragter?|therapeut|therapeutin|fachwirt|betriebswirt|betreuer|direktor|adviseur|leider|medewerker|directeur|chef|sjef|ledare|leder|konsulent|ansvarig|johtaja|paallikko|vezeto|ologo|ologa|ologue|ographer|iatrist|dontist|phoniste|therapeute|terapeuta|олог|терапевт|λογος|ιατρος|τεχνικος)$/;

/** Words that qualify a role: rank, area and department. */
export const ROLE_MODIFIERS = createTermSet(`
  account accounts acting adjunct administration administrative affairs alliances analytics
  application applications area art asia assoc assurance automation backend board branch brand
  business care category certified channel chartered civil client clinical cloud co commercial
  communication communications community compliance content continuous contract contracts corporate
  country creative customer data delivery design development digital distinguished district division
  domestic editorial electrical emea emeritus apac end engagement engineering enterprise
  environmental estate europe events experience export external facilities fashion field finance
  financial founding freelance front frontend full general global government graduate graphic group
  growth hardware hr human improvement independent industrial information infrastructure innovation
  inside insurance interior internal international investment it jr junior key lab learning legal
  licensed loan logistics machine maintenance management managing market marketing mechanical media
  medical mobile mortgage national network new office operations outside overseas pacific
  partnerships people personal phd planning plant platform policy portfolio postdoctoral pr practice
  process procurement product production products professional program programme programs project
  projects property public purchase purchasing qa quality real recruitment region regional
  registered relations relationship research resource resources retail risk safety sales security
  senior service services site social software solution solutions sourcing special sr stack staff
  store strategic strategy success supply support system systems talent tax team tech technical
  technology territory test training ui ux vice visiting visual web chain acquisition
  einkauf entwicklung geschaftsfuhrender kaufmannischer kundendienst leitender stellvertretender
  technischer verkauf vertrieb wissenschaftliche wissenschaftlicher achats affaires clientele
  commerciale developpement generale projet projets technique ventes comercial compras cuentas
  desarrollo operaciones proyectos ventas geral projetos vendas acquisti delegato vendite algemeen
  verkoop handlowy regionalny sprzedazy starszy techniczny zarzadu glowny bolge genel kurulu
  pazarlama proje satis yonetim
  leasing americas latam asean admin advisory banking compensation benefits intelligence investor
  licensing membership outreach recruiting regulatory sustainability
  guest
  innendienst
  kinh_doanh ky_thuat nhan_su du_an ban_hang dieu_hanh генеральныи генерального генеральнии главныи
  головнии главен ведущии старшии коммерческии исполнительныи изпълнителен техническии финансовыи
  региональныи продаж продажам продажу продажби развитию маркетингу клиентами проектов
  γενικος γενικη οικονομικη εμπορικη τεχνικη διευθυνων πωλησεων πολιτικος εμπορικος οικονομικος αναπτυξης
  dy addl additional joint zonal divisional cap_cao cao_cap khu_vuc tu_van pho tong приватнии
  частныи научныи младшии
`);

/** Roles whose title can name the unit that their holder leads. */
export const LEADER_ROLES = createTermSet(
  'chief head chair dean director president vp svp manager',
);

/** Modifiers that need a noun after them, so a title that ends with one wraps. */
export const OPEN_MODIFIERS = createTermSet(`
  academic advanced applied artificial business chemical civil clinical commercial community computer
  corporate customer digital electrical emerging environmental external financial global government
  graduate human industrial information institutional internal international mechanical national new
  product professional public regional regulatory social special strategic student supply technical
  federal general higher medical mental natural real scientific urban
`);

/** Words that mark a line as an organizational unit. */
export const DEPARTMENT_WORDS = createTermSet(`
  department dept division div faculty unit section office_of school_of directorate branch team
  abteilung bereich fachbereich fachgebiet fakultat lehrstuhl referat departement direction faculte
  departamento facultad faculdade gerencia diretoria setor dipartimento facolta ufficio afdeling
  faculteit dzial katedra oddzial wydzial birimi bolumu departmani fakultesi mudurlugu avdelning
  avdeling oddeleni bahagian divisi fakultas jabatan
  phong khoa chi_nhanh bo_phan отдел відділ департамент управление кафедра факультет филиал сектор
  дирекция служба лаборатория τμημα διευθυνση τομεας σχολη
`);

export const CJK_ROLE_PATTERN =
  /(?:副|代表|常務|専務|[总總])?(?:经理|經理|总监|總監|总裁|總裁|董事[长長]?|取締役|[社部課课科处處院所厂廠店局会會组組係室校次][长長])|主任|主管|主査|主事|主幹|工程师|工程師|设计师|設計師|顾问|顧問|教授|講師|助教|研究员|研究員|专员|專員|助理|秘书|秘書|律师|律師|医师|醫師|医師|會計師|创始人|創辦人|負責人|合伙人|执行长|執行長|协理|協理|副理|襄理|代表|役員|理事|担当|弁護士|税理士|建築士|書士|マネー?ジャー?|エンジニア|デザイナー|ディレクター|コンサルタント|リーダー|プロデューサー|チーフ|アドバイザー|オーナー|女将|[議委]員|記者|记者|[架構构]+[师師]|[師师]範|技[師师]|工場長|工場长|支配人|相談員|専門員|考査役|監査役|相談役|参[事与]|主席|秘書長|秘书长|[館馆園园署队隊][长長]|[護护]理[師师]|[藥药薬]剤?[師师]|[營营]養[師师]|攝影師|摄影师|老[師师]|教練|教练|[業业][務务][員员]|[經经][紀纪]人|[労弁][務理]士|診断士|会計士|鑑定士|アシスタント|プランナー|インストラクター|スタイリスト|フォトグラファー|ライター|コーディネーター|アナリスト|ガイド|トリマー|대 ?표(?: ?이 ?사)?|(?:본부|센터|지점|[사회부차과팀실원소국점계]) ?장|[전상]무|이 ?사(?![가-힣])|대 ?리(?!점)|주 ?임|사 ?원|책임|선임|수석|(?<![가-힣]{3})연구원|교수|매니저|변호사|세무사|회계사|중개사|디자이너|엔지니어|컨설턴트|전문의|위원|고문|(?:공장|매니저|위원|사무국|지사|연구소|처|관|단|교|학|총|조합) ?장|강사|선생|기자|[법노]무사|변리사|설계사|건축사|관세사|평가사|통역사|치료사|상담사|기술사|한의사|수의사|약사|간호사|목사|주지|파트너|디렉터|플래너|플로리스트|아티스트|트레이너|코디|작가|감독|코치|주무관|사무관|교사|인턴|프로(?![가-힣])/;
export const CJK_DEPARTMENT_PATTERN =
  /(?:[部課课科处處组組系室係局]|グループ|チーム|センター|支店|支社|営業所|分公司|[부팀실과국]|연구소|센터|지점|사업단)(?= |$)/;
