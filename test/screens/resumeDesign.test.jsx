import { screen, waitFor } from '@testing-library/react-native';
import { ACCENTS } from '../../app/resumes/design';
import { pressButton, pressRole, readStoredState, selectTab } from '../support/renderApp';
import { chooseTemplate, renderResumePreview } from '../support/resumeActions';

async function renderDesign({ highlightCount = 1, values } = {}) {
  const bullets = Array.from({ length: highlightCount }, (_, index) => `Highlight ${index + 1}`);
  const services = await renderResumePreview({ values, entryValues: [{ bullets }] });
  await pressButton('Design');
  return services;
}

const waitForDocument = (printer, expectedValues) =>
  waitFor(() => expect(printer.renderedDocuments.at(-1)).toMatchObject(expectedValues));
const waitForHtml = (printer, text) =>
  waitForDocument(printer, { html: expect.stringContaining(text) });

test('renders in the chosen accent', async () => {
  const { printer } = await renderDesign();
  await pressRole('radio', 'Violet');
  await waitForHtml(printer, ACCENTS.violet.dark);
});

test('renders on the chosen paper size', async () => {
  const { printer } = await renderDesign();
  await pressButton('Paper, A4');
  await selectTab('US Letter');
  await waitForDocument(printer, { width: 612, height: 792 });
});

test('renders headings in the chosen language', async () => {
  const { printer } = await renderDesign();
  await pressButton('Language, English');
  await pressButton('Deutsch');
  await waitForHtml(printer, 'BERUFSERFAHRUNG');
});

test('stores the text size and spacing', async () => {
  const services = await renderDesign();
  await pressButton('Text size, 10 pt');
  await selectTab('11');
  await pressButton('Spacing, Normal');
  await selectTab('Roomy');
  await screen.findByRole('button', { name: 'Spacing, Roomy' });
  expect((await readStoredState(services)).resumes).toMatchObject([
    { textSize: 11, spacing: 'roomy' },
  ]);
});

test('the preview shows the changes after Done', async () => {
  const { files } = await renderDesign();
  await pressRole('radio', 'Violet');
  await screen.findByRole('radio', { name: 'Violet', checked: true });
  await pressButton('Done');
  await screen.findByText('1 page');
  expect(await files.readText(screen.getByTestId('pdf-page').props.uri)).toContain(
    ACCENTS.violet.dark,
  );
});

test('says what fitting changed', async () => {
  await renderDesign({ highlightCount: 50, values: { template: 'ats' } });
  await pressRole('switch', 'Fit to one page');
  expect(await screen.findByText('Fits, with tighter spacing.')).toBeOnTheScreen();
});

describe('a resume that stays too long', () => {
  const renderOverlong = () =>
    renderDesign({ highlightCount: 61, values: { template: 'ats', pageTarget: 1 } });

  test('counts one line less after a highlight is hidden', async () => {
    await renderOverlong();
    const lineCount = parseInt(screen.getByText(/lines over$/).props.children, 10);
    await pressButton('Hide Highlight 61');
    expect(await screen.findByText(`${lineCount - 1} lines over`)).toBeOnTheScreen();
  });

  test('fits after all suggestions are hidden', async () => {
    await renderOverlong();
    await pressButton(/^Hide all/);
    expect(await screen.findByText(/^Fits, with/)).toBeOnTheScreen();
  });

  test('is over again after Undo', async () => {
    await renderOverlong();
    await pressButton(/^Hide all/);
    await pressButton('Undo');
    expect(await screen.findByText(/lines over$/)).toBeOnTheScreen();
  });

  test('can be fitted to two pages instead', async () => {
    await renderOverlong();
    await pressButton('Fit to two pages');
    expect(await screen.findByText('Fits as it is.')).toBeOnTheScreen();
  });
});

describe('the photo', () => {
  async function addPhoto() {
    const services = await renderDesign();
    services.imagePicker.queueImages();
    await pressButton('Add photo');
    await screen.findByRole('button', { name: 'Change photo' });
    return services;
  }

  test('is printed once it is picked', async () => {
    const { printer } = await addPhoto();
    await waitForHtml(printer, '<img');
  });

  test('can be removed', async () => {
    await addPhoto();
    await pressButton('Change photo');
    await pressButton('Remove photo');
    expect(await screen.findByRole('button', { name: 'Add photo' })).toBeOnTheScreen();
  });

  test('is not offered for ATS-Friendly', async () => {
    await renderDesign();
    await chooseTemplate('ATS-Friendly');
    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  });
});
