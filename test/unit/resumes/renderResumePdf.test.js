import { RENDER_TIMEOUT_MS, renderResumePdf } from '../../../app/resumes/renderResumePdf';
import { buildResume } from '../../fixtures/factories';
import { LONG_RESUME } from '../../fixtures/resumes';

function createServices() {
  let renderCount = 0;
  return {
    printer: {
      renderPdf: jest.fn(async () => ({ uri: `${++renderCount}.pdf` })),
    },
    pdfViewer: { getPageCount: async () => 1 },
    files: {
      remove: jest.fn(),
      getDocumentUri: (path) => path,
      getSize: async (uri) => (uri === 'images/a.jpg' ? 3 : null),
      readBase64: async () => 'AAAA',
    },
    device: { getRegionCode: () => 'US' },
  };
}

const modernResume = buildResume({ template: 'modern' });

afterEach(() => jest.useRealTimers());

test("uses the region's paper size", async () => {
  const services = createServices();
  await renderResumePdf(services, modernResume, []);
  expect(services.printer.renderPdf.mock.calls[0][0]).toMatchObject({ width: 612, height: 792 });
});

test('meets a page target with one render', async () => {
  const services = createServices();
  await renderResumePdf(services, { ...LONG_RESUME.resume, pageTarget: 1 }, LONG_RESUME.entries);
  expect(services.printer.renderPdf).toHaveBeenCalledTimes(1);
});

test('embeds the stored photo', async () => {
  const services = createServices();
  await renderResumePdf(services, { ...modernResume, photoUri: 'images/a.jpg' }, []);
  expect(services.printer.renderPdf.mock.calls[0][0].html).toContain('data:image/jpeg;base64,AAAA');
});

test('prints without a photo whose file is missing', async () => {
  const services = createServices();
  await renderResumePdf(services, { ...modernResume, photoUri: 'images/missing.jpg' }, []);
  expect(services.printer.renderPdf.mock.calls[0][0].html).not.toContain('<img');
});

test('skips a render that was cancelled while it waited', async () => {
  const services = createServices();
  expect(await renderResumePdf(services, modernResume, [], { isCancelled: () => true })).toBeNull();
  expect(services.printer.renderPdf).not.toHaveBeenCalled();
});

test('starts the next render only after a stalled one has timed out', async () => {
  jest.useFakeTimers();
  const services = createServices();
  services.printer.renderPdf.mockImplementationOnce(() => new Promise(() => {}));
  const results = Promise.allSettled([1, 2].map(() => renderResumePdf(services, modernResume, [])));
  await jest.advanceTimersByTimeAsync(RENDER_TIMEOUT_MS - 1);
  expect(services.printer.renderPdf).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect((await results).map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled']);
});

test('retries a render that fails', async () => {
  const services = createServices();
  services.printer.renderPdf.mockRejectedValueOnce(new Error('Write failed'));
  expect(await renderResumePdf(services, modernResume, [])).toMatchObject({ uri: '1.pdf' });
});

test('retries a render that times out', async () => {
  jest.useFakeTimers();
  const services = createServices();
  services.printer.renderPdf.mockImplementationOnce(() => new Promise(() => {}));
  const result = renderResumePdf(services, modernResume, []);
  await jest.advanceTimersByTimeAsync(RENDER_TIMEOUT_MS);
  expect(await result).toMatchObject({ uri: '1.pdf' });
});

test('rejects after the second failure', async () => {
  const services = createServices();
  services.printer.renderPdf.mockRejectedValue(new Error('Write failed'));
  await expect(renderResumePdf(services, modernResume, [])).rejects.toThrow('Write failed');
  expect(services.printer.renderPdf).toHaveBeenCalledTimes(2);
});

test('deletes a file whose pages cannot be counted', async () => {
  const services = createServices();
  services.pdfViewer.getPageCount = () => Promise.reject(new Error('Unreadable'));
  await expect(renderResumePdf(services, modernResume, [])).rejects.toThrow('Unreadable');
  expect(services.files.remove).toHaveBeenCalledWith('1.pdf');
});
