import { classifyRows } from './classifyRows';

const DETAIL_ROWS = ['', '+81 3 5555 0134', 'info@example.com'];

test.each([
  [
    'Vietnamese',
    'Công ty TNHH Thương mại Sao Mai',
    'Lê Thị Thu Hà',
    'Trưởng phòng Kinh doanh',
    '25 Lý Thường Kiệt, Q. Hoàn Kiếm, Hà Nội',
  ],
  [
    'Russian',
    'ООО «Волгастрой»',
    'Смирнова Ольга Петровна',
    'Финансовый директор',
    '443010, г. Самара, ул. Садовая, д. 14',
  ],
  [
    'Ukrainian',
    'ТОВ «Дніпросвіт»',
    'Оксана Коваленко',
    'Керівник відділу продажу',
    'вул. Січова, 8, м. Львів, 79000',
  ],
  [
    'Greek',
    'Θαλασσινή Τεχνική Α.Ε.',
    'Ελένη Καραγιάννη',
    'Οικονομική Διευθύντρια',
    'Λεωφ. Συγγρού 120, 117 41 Αθήνα',
  ],
  [
    'Japanese',
    '株式会社みなと精機',
    '高橋 美咲',
    '課長',
    '〒231-0023 神奈川県横浜市中区山下町12-3',
  ],
  ['Korean', '(주)새봄테크', '박서연', '책임연구원', '대전광역시 유성구 대학로 99'],
  ['traditional Chinese', '海潮電機股份有限公司', '陳雅婷', '專案經理', '台中市西屯區工業一路18號'],
])('reads a %s card', (language, company, fullName, jobTitle, address) => {
  const rows = [`## ${company}`, '', `# ${fullName}`, jobTitle, '', address, ...DETAIL_ROWS];
  expect(classifyRows(rows)).toMatchObject({ company, fullName, jobTitle, address });
});

test.each([
  ['営業部 部長', '営業部', '部長'],
  ['開発部 マネージャー', '開発部', 'マネージャー'],
  ['마케팅팀 / 과장', '마케팅팀', '과장'],
])('separates the department from the title in "%s"', (row, department, jobTitle) => {
  expect(classifyRows([row, '# 高橋 美咲', ...DETAIL_ROWS])).toMatchObject({
    department,
    jobTitle,
  });
});

test("a card in one script keeps that script's name, and the romanized one as the alternate", () => {
  const rows = [
    '## 株式会社みなと精機',
    '',
    '課長',
    '# 高橋 美咲',
    'Misaki Takahashi',
    '',
    '〒231-0023 横浜市中区山下町12-3',
  ];
  expect(classifyRows(rows)).toMatchObject({
    fullName: '高橋 美咲',
    alternateName: 'Misaki Takahashi',
  });
});

test('a card in Latin letters has the name in a second script as the alternate', () => {
  const rows = ['## Kevin Wang 王小明', 'Sales Manager', '', 'Tidewell Ltd', ...DETAIL_ROWS];
  expect(classifyRows(rows)).toMatchObject({ fullName: 'Kevin Wang', alternateName: '王小明' });
});

test.each([
  ['박 서 연', '박서연'],
  ['高 橋 美 咲', '高橋 美咲'],
  ['ΕΛΕΝΗ ΠΑΠΑΣ', 'ΕΛΕΝΗ ΠΑΠΑΣ'],
  ['ИВАН ПЕТРОВ', 'Иван Петров'],
  ["SEÁN O'BRIEN-MCKAY", "Seán O'Brien-McKay"],
  ['JOOST VAN DER BERG', 'Joost van der Berg'],
  ['IŞIL DEMİR', 'Işıl Demir'],
])('writes the name "%s" as "%s"', (row, fullName) => {
  expect(classifyRows([`# ${row}`, 'CEO', ...DETAIL_ROWS]).fullName).toBe(fullName);
});

test.each([
  ['〒279-0025 千葉県浦安市鉄鋼通り2-5-3', '工場 〒306-0206 茨城県古河市丘里11'],
  ['서울 영등포구 국회대로 70길 19', '지사 세종시 한누리대로 411'],
])('takes "%s" without the branch below it', (address, branchRow) => {
  expect(classifyRows([address, branchRow, ...DETAIL_ROWS]).address).toBe(address);
});

test.each([
  ['CÔNG TY TNHH DU LỊCH', 'HÀNH TRÌNH PHƯƠNG NAM'],
  ['株式会社', 'みなと精機'],
])('"%s" is not a company without the line below it', (...rows) => {
  expect(classifyRows([...rows, ...DETAIL_ROWS]).company).toBe(rows.join(' '));
});

test('a Japanese postcode without its sign is no phone number', () => {
  expect(classifyRows(['722-8501', '広島県尾道市久保一丁目15番1号']).phones).toEqual([]);
});

test('a degree is no part of a Korean title', () => {
  expect(classifyRows(['# 박서연', '교수 공학박사', ...DETAIL_ROWS]).jobTitle).toBe('교수');
});

test('reads a domain in Cyrillic letters', () => {
  expect(classifyRows(['(4852) 55-50-14 • Пример.рф']).website).toBe('пример.рф');
});

test('a Russian mail service is no company', () => {
  expect(classifyRows(['# Ольга Смирнова', 'o.s@list.ru']).company).toBe('');
});
