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
