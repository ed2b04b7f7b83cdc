import { createTermSet } from '../../../contacts/vocabulary/createTermSet';

/** Frequent words that are practically never printed without their diacritics. Not folded. */
export const ACCENTED_WORDS = createTermSet(`
  geschäftsführer geschäftsführerin geschäftsführung geschäftsführender geschäftsleitung
  geschäftsstelle universität fakultät außendienst gebäude qualität rechtsanwältin rechtsanwälte
  ärztin fachärztin zahnärztin wirtschaftsprüfer sachverständiger kaufmännischer bäckerei österreich
  działu dział oddział oddziału wydział zakład zakłady zakładu spółka sprzedaży sprzedaż zarządu
  zarządzający właściciel właścicielka członek zastępca główny główna inżynier księgowa księgowy
  menedżer menadżer pełnomocnik wspólnik usługi usługowe usługowo usługowy przedsiębiorstwo
  nieruchomości szkoła urząd obsługi klientów zespołu projektów zakupów jakości tłumacz przysięgły
  pośrednik rzeczoznawca józefa piłsudskiego kościuszki słowackiego wolności niepodległości
  ředitel ředitelka obchodní vedoucí náměstí serviços soluções comunicação construção manutenção
  administração associação fundação informações
  müdürü müdür müdürlüğü mühendisi mühendis mühendislik başkanı başkan yardımcısı danışmanı danışman
  danışmanlık uzmanı satış yönetim yönetici yöneticisi koordinatörü direktörü üniversitesi fakültesi
  bölümü bölge bölgesi bulvarı sokağı inşaat şirketi şube şubesi bilişim yazılım müşaviri müşavir
  müşteri ürünleri çarşısı bürosu öğretim görevlisi türkiye kadıköy beşiktaş şişli üsküdar ümraniye
  ataşehir çankaya bakırköy beyoğlu kağıthane bağcılar
`);

/** Vietnamese syllables differ by their tone marks, which only the adjacent one decides. Not folded. */
export const VIETNAMESE_PAIRS = createTermSet(`
  công_ty cổ_phần trách_nhiệm hữu_hạn thành_viên thương_mại dịch_vụ sản_xuất xây_dựng đầu_tư
  phát_triển du_lịch xuất_nhập nhập_khẩu xuất_khẩu công_nghệ kỹ_thuật giáo_dục đào_tạo dược_phẩm
  thực_phẩm mỹ_phẩm vận_tải nội_thất thiết_bị thiết_kế quảng_cáo truyền_thông bất_động động_sản
  cơ_khí tư_vấn kiểm_toán quốc_tế giải_pháp điện_tử điện_máy điện_lạnh viễn_thông bảo_hiểm
  chứng_khoán tài_chính ngân_hàng tập_đoàn chi_nhánh văn_phòng trung_tâm cửa_hàng nhà_hàng khách_sạn
  bệnh_viện phòng_khám nha_khoa nhà_thuốc nhà_máy đại_học cao_đẳng học_viện khoa_học nghiên_cứu
  môi_trường nông_nghiệp công_nghiệp doanh_nghiệp thủy_sản vật_liệu vật_tư thời_trang gia_truyền
  cơ_sở đại_lý ủy_ban nhân_dân hiệp_hội giám_đốc tổng_giám phó_giám trưởng_phòng phó_phòng
  trưởng_nhóm trưởng_ban nhân_viên chuyên_viên kinh_doanh bán_hàng khách_hàng quản_lý quản_trị
  điều_hành chủ_tịch hội_đồng kế_toán kỹ_sư luật_sư bác_sĩ dược_sĩ thạc_sĩ tiến_sĩ giảng_viên
  kiến_trúc nhân_sự hành_chính dự_án đại_diện trợ_lý thư_ký cố_vấn giám_sát phóng_viên nhiếp_ảnh
  hướng_dẫn khu_vực thị_trường địa_chỉ điện_thoại di_động trụ_sở tòa_nhà thành_phố thị_trấn thị_xã
  đô_thị quốc_lộ tỉnh_lộ đại_lộ việt_nam hà_nội hồ_chí chí_minh sài_gòn đà_nẵng hải_phòng cần_thơ
  đà_lạt vũng_tàu bà_rịa biên_hòa bình_dương đồng_nai khánh_hòa lâm_đồng nghệ_an thanh_hóa
  quảng_ninh quảng_nam quảng_ngãi bình_định bình_thuận bắc_ninh hải_dương hưng_yên nam_định
  thái_bình thái_nguyên vĩnh_phúc phú_thọ tiền_giang kiên_giang bến_tre cà_mau tây_ninh đắk_lắk
  hội_an hạ_long ba_đình hoàn_kiếm đống_đa cầu_giấy thanh_xuân hoàng_mai hà_đông tây_hồ từ_liêm
  long_biên mỹ_đình bình_thạnh tân_bình tân_phú phú_nhuận gò_vấp thủ_đức bình_tân bình_chánh hóc_môn
  bến_nghé bến_thành hải_châu sơn_trà ninh_kiều bà_trưng bà_triệu bạch_đằng lê_lợi lê_duẩn lê_lai
  lê_văn lê_hồng hồng_phong trần_phú trần_hưng hưng_đạo lý_thường thường_kiệt lý_tự tự_trọng
  nguyễn_huệ nguyễn_trãi nguyễn_văn nguyễn_thị nguyễn_đình nguyễn_hữu đình_chiểu văn_cừ điện_biên
  biên_phủ hùng_vương ngô_quyền hoàng_diệu hoàng_văn văn_thụ quốc_việt phạm_văn văn_đồng võ_văn
  văn_kiệt nguyên_giáp đức_thắng cách_mạng tháng_tám cộng_hòa trường_chinh trường_sơn giải_phóng
  láng_hạ kim_mã thánh_tông khởi_nghĩa đồng_khởi trọng_tấn âu_cơ lạc_long trần_văn trần_thị lê_thị
  phạm_thị
`);
