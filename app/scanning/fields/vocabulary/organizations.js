import { createTermSet } from '../../../contacts/vocabulary/createTermSet';

/** Nouns that are part of an organization's name. */
export const ORGANIZATION_WORDS = createTermSet(`
  academy advisors advisers agencies agency airlines airways alliance apparel architects associates
  association attorneys authority auto automobiles automotive autos bakers bakery bank bar
  barbershop bistro board books bookstore borough boutique city_of county_of government municipality brewery brewing bros brothers builders bureau cafe
  capital caterers catering center centre chamber chemicals chemists church cleaners clinic clinics
  club coffee collection collections collective college commission communications company computers
  constructions construction consultancy consultants consulting contractors cooperative council
  creations cuisine deli dental dentistry designs developers diner distributors electric electricals
  electronics embassy emporium energy engineers enterprise enterprises entertainment equipment
  equipments estates exports fabrics farm farms fashions federation films firm fitness florists
  foods foundation furniture gallery garage garments graphics grill group gym hardware healthcare
  holding holdings holidays homes hospital hospitals hotel hotels house impex imports industries
  infotech inn institute institution instruments insurance interiors international investments
  jewelers jewellers jewellery jewelry kitchen lab laboratories laboratory labs landscaping law_firm law_office
  law_offices lawyers library logistics lounge manufacturing market mart media medicals ministry
  mobiles motors museum networks nursery opticals opticians organisation organization packaging
  partners pharma pharmaceuticals pharmacy photography pizza pizzeria plastics plumbing polytechnic
  press printers printing productions products properties pub publishing realtors realty records
  rentals resort resorts restaurant roofing salon school securities semiconductor services shipping
  shop society software solicitors solutions sons spa stationers steel store stores studio studios
  supermarket suppliers supplies sushi sweets systems tailors tattoo technologies technology telecom
  textiles theater theatre tours traders trading transport travel travels trust union university
  ventures winery works workshop
  agentur akademie apotheke autohaus backerei buchhandlung fachhochschule gasthaus gasthof
  gesellschaft gruppe hochschule immobilien institut kanzlei klinik klinikum praxis rechtsanwalte
  sparkasse stiftung universitat verband verein verlag versicherung volksbank werkstatt zentrum
  agence atelier banque boulangerie brasserie cabinet chez compagnie ecole editions ets federation
  fondation galerie groupe hopital immobilier librairie maison ministere patisserie pharmacie
  societe universite abogados agencia asesores asociacion asociados ayuntamiento banco clinica
  colegio comercializadora construcciones constructora consultores corporacion distribuidora empresa
  escuela estudio farmacia ferreteria fundacion grupo hermanos industrias inmobiliaria instituto
  laboratorio ministerio panaderia peluqueria restaurante seguros servicios sistemas soluciones
  taller tienda transportes universidad viajes advocacia advogados associacao associados comercio
  construtora consultoria engenharia escola fundacao imobiliaria imoveis industria loja padaria
  prefeitura servicos solucoes tecnologia universidade agenzia albergo associazione azienda banca
  fondazione gruppo istituto officina osteria politecnico ristorante societa trattoria universita
  advocaten bakkerij gemeente groep hogeschool makelaardij stichting universiteit vereniging
  ziekenhuis agencja akademia apteka biuro centrum drukarnia firma fundacja gabinet starostwo grupa hurtownia
  instytut kancelaria politechnika pracownia przedsiebiorstwo restauracja sklep stowarzyszenie
  szkola uniwersytet urzad uslugi wydawnictwo zaklad ajans bankasi belediyesi bilisim burosu dernegi
  eczanesi elektrik elektronik emlak gida grubu hastanesi hizmetleri insaat kuafor lojistik
  lokantasi makina matbaa mimarlik mobilya muhendislik nakliyat otel otomotiv reklam sanayi sigorta
  sistemleri tekstil teknoloji ticaret turizm universitesi vakfi yapi yazilim hogskola kommun
  kommune universitet yliopisto univerzita egyetem kedai koperasi perniagaan syarikat toko
  universitas universiti yayasan
  air_force army navy police state_of commonwealth_of town_of village_of consulate parliament senate
  administration_of school_district credit_union wealth_management asset_management
  property_management tree_service aerospace appliances autoparts bancorp barbers biosciences
  biotechnology brewhouse butchers buffet cabinets cantina carpets ceramics chiropractic computing
  conservatory dairy dermatology detailing diagnostics eatery electricians eyecare fabricators
  flooring forwarders freight furnishings granites guesthouse hospitality hostel jewels joinery
  lodge machinery marbles metals microsystems motel movers optics optometry orthodontics outfitters
  paints pediatrics petroleum physiotherapy plywood polymers publishers pumps railways refrigeration
  removals robotics seafood seminary steakhouse suites surveyors tavern telecommunications
  therapeutics tiles timber tyres veterinary vineyards bhandar udyog dhaba sangh vidyalaya mandir
  bistrot creperie auberge mairie taqueria cafeteria gobierno consultorio optica despacho notaria
  cerveceria brauerei gaststatte ministerium stadtwerke landratsamt bundesamt metzgerei schreinerei
  tischlerei piekarnia cukiernia kwiaciarnia przychodnia szpital ministerstwo zaklady bakanligi
  eczane klinigi kuyumculuk pastanesi restoran salonu tasimacilik kementerian warung bengkel apotek
  rumah_makan rumah_sakit politeknik kolej sekolah dai_hoc benh_vien khach_san nha_hang ngan_hang
  tap_doan
  san_tic san_ve_tic tic rice_mill brokerage industrie handels

  contracting takeaway point world palace corner hub depot outlet showroom
  optik optyk optique
  cong_ty co_phan cua_hang co_so nha_khoa nha_thuoc trung_tam hoc_vien doanh_nghiep dntn xi_nghiep
  компания компании компанія группа група гк нпо нпп тд завод фабрика банк центр институт інститут
  университет університет универзитет академия агентство агенция студия салон магазин ресторан кафе
  клиника гостиница отель хотел холдинг корпорация общество предприятие учреждение министерство фонд
  фирма бюро школа коллегия ассоциация автосервис фоп прат ад еад доо д_о_о
  εταιρεια ομιλος τραπεζα πανεπιστημιο ινστιτουτο δημος υπουργειο ξενοδοχειο εστιατοριο ταβερνα
  φαρμακειο γραφειο κεντρο συνεργειο κομμωτηριο αφοι σια αεβε αβεε ο_ε ε_ε ι_κ_ε
  van_phong xuong tiem phong_kham nha_may tong_cong_ty hop_tac_xa uy_ban truong_dai_hoc
  vien_nghien_cuu homestay gara товариство підприємство компанија предузеће радња агенција дружество
  объединение организация організація комбинат мастерская маистерня ателье лицеи гимназия колледж
  колеж музеи театр больница лікарня поликлиника стоматология барбершоп автосервиз сто типография
  издательство палата союз асоціація βιομηχανια βιοτεχνια επιχειρησεις εργαστηριο καταστημα
  νοσοκομειο κλινικη σχολειο συλλογος οργανισμος
  dia_oc ca_phe nha_xe пекара пекарня винарија канцеларија ανθοπωλειο
`);

/** Organization nouns that never name the area of a job. */
export const INSTITUTION_WORDS = createTermSet(`
  academy church clinic college hospital hotel institute museum school university
`);

/** Nouns of organizations that are not part of a larger one. */
export const PARENT_INSTITUTION_WORDS = createTermSet(`
  university universitat universite universidad universidade universita universiteit universitet
  universitas universiti universitesi uniwersytet univerzita politechnika hochschule polytechnic
  institute_of_technology ministry ministerio ministere ministerium embassy organisation organization
`);

/** Endings of compound organization nouns, such as "Zahnarztpraxis". */
export const ORGANIZATION_SUFFIX_PATTERN =
  /...(?:ministerium|institut|universitat|verband|kammer|stiftung|praxis|kanzlei|buro|gesellschaft|zentrum|technik|werke|verlag|agentur|schule|klinik|apotheke|versicherung|handel|betrieb|bedrijf|kantoor|bureau|service|gmbh)$/;

export const CJK_ORGANIZATION_PATTERN =
  /公司|集团|集團|会社|會社|大学|大學|学院|學院|研究[所院]|银行|銀行|医院|醫院|事务所|事務所|协会|協會|工作室|酒店|饭店|飯店|酒家|酒楼|酒樓|餐厅|餐廳|餐馆|旅行社|诊所|診所|科技|实业|實業|企业|企業|商事|商会|基金会|基金會|委员会|政府|商行|法人|製作所|工業|工业|産業|電機|建設|不動産|病院|クリニック|ホテル|民宿|[学學][园園校]|組合|機構|批发部|经营部|企業社|文化館|博物[館馆]|美術館|市役所|工房|[군시구도]청|협동조합|연합회|학교|학원|센터$|보험|증권|회사|법인|대학교|은행|연구원$|병원|의원|치과|협회|재단|공사|전자|산업|건설|물산|상사|그룹|테크|시스템|부동산|사무소|식당|中心$|[厂廠店屋社堂庵亭]$/;

/** Nouns of shop names and service lists that the English dictionary file lacks. */
export const TRADE_WORDS = createTermSet(`
  accessories aesthetics analytics apps aviation bridal branding biotech boutique cctv cosmetics
  cyber decor eco ecommerce esthetics events fabrication global hvac infra landscaping logo makeup
  massage mobility multimedia online organic outsourcing pilates realestate renovation repairs
  american asian chinese european french german greek indian italian japanese korean mexican
  spanish thai turkish vietnamese robotics seo skincare slogan solar tagline tech wellness wholesale wireless yoga upholstery
  bau beratung dienstleistungen elektro entwicklung handel heizung montage planung reparatur sanitar
  technik verkauf vermietung vertrieb wartung werbung batiment beaute coiffure conseil depannage
  entretien formation gestion location plomberie travaux vente belleza calidad diseno equipos
  ingenieria instalaciones mantenimiento materiales muebles productos publicidad reparacion salud
  servicio venta ventas assistencia atendimento beleza estetica manutencao moveis odontologia pecas
  produtos qualidade saude vendas arredamenti assistenza consulenza costruzioni impianti servizi
  vendita advies bouw diensten onderhoud techniek budowlane doradztwo handlowe hurt meble montaz
  naprawa nieruchomosci produkcja serwis sprzedaz ubezpieczenia uslugowe bakim danismanlik dekorasyon
  hizmet imalat ithalat ihracat malzemeleri merkezi montaj oto servis toptan urunleri yedek jasa
  szechuan cantonese lebanese mediterranean malaysian indonesian persian authentic halal vegan
  thuong_mai dich_vu san_xuat xay_dung dau_tu phat_trien du_lich xuat_nhap_khau cong_nghe ky_thuat
  giao_duc duoc_pham thuc_pham van_tai noi_that thiet_bi thiet_ke quang_cao truyen_thong
  bat_dong_san co_khi tu_van kiem_toan quoc_te giai_phap tm dv sx xd xnk
`);
