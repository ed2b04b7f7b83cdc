// Steps that the screenshot scenes and the end-to-end tests share.

const findVisible = (page, role, name) =>
  page.getByRole(role, { name, exact: typeof name === 'string' }).last();

export const pressButton = (page, name) => findVisible(page, 'button', name).click();

export const selectTab = (page, name) => findVisible(page, 'tab', name).click();

const findField = (page, name) =>
  findVisible(page, 'textbox', name).or(findVisible(page, 'searchbox', name));

export const fillField = (page, name, text) => findField(page, name).fill(text);

export const readField = (page, name) => findField(page, name).inputValue();

export const waitForText = (page, text) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

/** Presses a button that opens a file picker, and picks `files` (paths or Playwright payloads). */
export async function pickFiles(page, buttonName, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles(files);
}

/** Restarts the app on its stored data, with the same options but without loading the sample. */
export function restartApp(page) {
  const url = new URL(page.url());
  url.searchParams.delete('sample');
  return page.goto(url.href);
}
