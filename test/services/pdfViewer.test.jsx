import { turboModules } from './support/nativeModules';

import { render, screen } from '@testing-library/react-native';

import { pdfViewer } from '../../app/services/pdfViewer';

const URI = 'file:///cache/My%20CV.pdf';

test('counts the pages of the file at the decoded path', async () => {
  turboModules.NativePdfUtil.getPageCount.mockImplementation(async (path) =>
    path === '/cache/My CV.pdf' ? 2 : 0,
  );
  expect(await pdfViewer.getPageCount(URI)).toBe(2);
});

test('gives the native view the decoded path and the page index', async () => {
  await render(<pdfViewer.Page uri={URI} pageIndex={1} />);
  expect(screen.root.props).toMatchObject({ source: '/cache/My CV.pdf', page: 1 });
});

test('reports a failed page as an Error', async () => {
  const onError = jest.fn();
  await render(<pdfViewer.Page uri={URI} pageIndex={0} onError={onError} />);
  screen.root.props.onPdfError({ nativeEvent: { message: 'Not found' } });
  expect(onError).toHaveBeenCalledWith(new Error('Not found'));
});
