import { RENDER_TIMEOUT_MS, renderResumePdf } from '../../../app/resumes/renderResumePdf';
import { buildResume } from '../../fixtures/factories';

function createServices({ supportsPageRules = true, pageCount = 1 } = {}) {
  let renderCount = 0;
  return {
    printer: {
      supportsPageRules,
      renderPdf: jest.fn(async () => ({ uri: `${++renderCount}.pdf` })),
    },
    pdfViewer: { getPageCount: async () => pageCount },
    files: { remove: jest.fn() },
    device: { getRegionCode: () => 'US' },
  };
}

const getTopMargins = ({ printer }) =>
  printer.renderPdf.mock.calls.map(([{ margins }]) => margins.top);
const modernResume = buildResume({ template: 'modern' });

afterEach(() => jest.useRealTimers());

test("uses the region's paper size", async () => {
  const services = createServices();
  await renderResumePdf(services, modernResume, []);
  expect(services.printer.renderPdf.mock.calls[0][0]).toMatchObject({ width: 612, height: 792 });
});

test('prints one page to the edge on a printer without page rules', async () => {
  const services = createServices({ supportsPageRules: false });
  await renderResumePdf(services, modernResume, []);
  expect(getTopMargins(services)).toEqual([0]);
});

test('replaces several borderless pages with framed ones', async () => {
  const services = createServices({ supportsPageRules: false, pageCount: 2 });
  expect(await renderResumePdf(services, modernResume, [])).toMatchObject({ uri: '2.pdf' });
  expect(getTopMargins(services)).toEqual([0, 27]);
  expect(services.files.remove).toHaveBeenCalledWith('1.pdf');
});

test('skips a render that was cancelled while it waited', async () => {
  const services = createServices();
  expect(await renderResumePdf(services, modernResume, [], () => true)).toBeNull();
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
