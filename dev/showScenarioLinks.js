const SCENARIOS = {
  'Real scanner': '/',
  'Sample data': '/?sample',
  '10,000 contacts': '/?sample&extraContacts=10000',
  'Permissions denied': '/?camera=denied&contacts=denied',
  'Fixed-line recognizer': '/?recognizer=fixed',
};

/** Lists the preview's start options beside the app. preview.css hides them on narrow windows. */
export function showScenarioLinks() {
  const list = document.createElement('nav');
  list.id = 'scenarios';
  for (const [textContent, href] of Object.entries(SCENARIOS)) {
    list.append(Object.assign(document.createElement('a'), { textContent, href }));
  }
  list.append('Sample data loads only while the app is empty.');
  document.body.append(list);
}
