import { screen, waitFor } from '@testing-library/react-native';
import { getToday } from '../../app/utils/dates';
import { createFakeServices } from '../fakes';
import { buildProfile } from '../fixtures/factories';
import { fillField, pressButton, renderApp, selectTab } from '../support/renderApp';
import { chooseTemplate, renderResumePreview } from '../support/resumeActions';

const FILE_NAME = `Design-${getToday()}.pdf`;

const waitForPreview = () => screen.findByText('1 page');
const getPageUri = () => screen.getByTestId('pdf-page').props.uri;

// test/e2e/resumePdf.test.js reads the text of this document back from a real PDF.
test('a new ATS resume with two jobs previews in one column and exports that document', async () => {
  const { files, fileSaver } = await renderApp({ records: { profile: buildProfile() } });
  await selectTab('Resumes');
  await pressButton('New resume');
  for (const heading of ['Baker', 'Chef']) {
    await pressButton('Add experience');
    await fillField('Job title', heading);
    await pressButton('Save');
  }
  await selectTab('Preview');
  await chooseTemplate('ATS-Friendly');
  await waitForPreview();
  const previewHtml = await files.readText(getPageUri());
  await pressButton('Export PDF');
  await screen.findByText(`Saved My resume-${getToday()}.pdf`);

  expect(previewHtml.split('<body>')[1].match(/<img|<table|background:|Baker|Chef/g)).toEqual([
    'Baker',
    'Chef',
  ]);
  expect(fileSaver.savedFiles).toMatchObject([{ mimeType: 'application/pdf', text: previewHtml }]);
});

test('keeps the previous page on screen until the next one is ready', async () => {
  const { printer } = await renderResumePreview();
  await waitForPreview();
  const previousUri = getPageUri();
  const renderPdf = printer.renderPdf;
  let finishRender;
  printer.renderPdf = (resumeDocument) =>
    new Promise((resolve) => (finishRender = () => resolve(renderPdf(resumeDocument))));
  await chooseTemplate('Classic');
  await waitFor(() => expect(finishRender).toBeDefined());
  expect(getPageUri()).toBe(previousUri);
  finishRender();
  await waitForPreview();
  expect(getPageUri()).not.toBe(previousUri);
});

test('deletes the preview file when the preview closes', async () => {
  const { files } = await renderResumePreview();
  await waitForPreview();
  const uri = getPageUri();
  await selectTab('Edit');
  await waitFor(async () => expect(await files.getSize(uri)).toBeNull());
});

test('offers another attempt after a failed render', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.printer, 'renderPdf')
    .mockRejectedValueOnce(new Error('Failed'))
    .mockRejectedValueOnce(new Error('Failed again'));
  await renderResumePreview({ services });
  await pressButton('Try again');
  expect(await waitForPreview()).toBeOnTheScreen();
});

test('shares the PDF under its export name', async () => {
  const { sharing } = await renderResumePreview();
  await pressButton('Share');
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  expect(sharing.sharedFiles[0].uri.split('/').at(-1)).toBe(FILE_NAME);
});

test('keeps a printed file, which Android reads later', async () => {
  const { files, printer } = await renderResumePreview();
  await pressButton('Print');
  await waitFor(() => expect(printer.printedFiles).toHaveLength(1));
  await waitForPreview();
  expect(await files.getSize(printer.printedFiles[0].uri)).toBeGreaterThan(0);
});

test('exports the PDF through the save dialog', async () => {
  const { fileSaver } = await renderResumePreview();
  await pressButton('Export PDF');
  await screen.findByText(`Saved ${FILE_NAME}`);
  expect(fileSaver.savedFiles).toMatchObject([
    { fileName: FILE_NAME, mimeType: 'application/pdf' },
  ]);
});

test('a cancelled export shows no message', async () => {
  const { fileSaver } = await renderResumePreview();
  fileSaver.queueStatus('cancelled');
  const saveFile = jest.spyOn(fileSaver, 'saveFile');
  await pressButton('Export PDF');
  await waitFor(() => expect(saveFile).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Export PDF' });
  expect([screen.queryByRole('alert'), screen.queryByText(/^Saved /)]).toEqual([null, null]);
});

test('an unconfirmed export is not called saved', async () => {
  const { fileSaver } = await renderResumePreview();
  fileSaver.queueStatus('unknown');
  await pressButton('Export PDF');
  await screen.findByText(/couldn’t confirm the save/);
  expect(screen.queryByText(/^Saved /)).toBeNull();
});

test('deletes its file when the export cannot be written', async () => {
  const { files, fileSaver } = await renderResumePreview();
  const saveFile = jest.spyOn(fileSaver, 'saveFile').mockRejectedValue(new Error('Disk full'));
  await pressButton('Export PDF');
  await screen.findByText(/couldn’t be saved there/);
  expect(await files.getSize(saveFile.mock.calls[0][0])).toBeNull();
});

test('a failed export shows an error', async () => {
  const { printer } = await renderResumePreview();
  await waitForPreview();
  jest.spyOn(printer, 'renderPdf').mockRejectedValue(new Error('Failed'));
  await pressButton('Export PDF');
  expect(await screen.findByText(/The PDF couldn’t be created/)).toBeOnTheScreen();
});

test.each([
  [{ personal: {} }, 'Add name', 'Name'],
  [{ title: '' }, 'Add title', 'Title'],
])('the export of %j leads to the missing field', async (values, buttonName, fieldLabel) => {
  const { fileSaver } = await renderResumePreview({ values });
  await pressButton('Export PDF');
  await pressButton(buttonName);
  expect(await screen.findByLabelText(fieldLabel)).toBeOnTheScreen();
  expect(fileSaver.savedFiles).toEqual([]);
});
