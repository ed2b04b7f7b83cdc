import { getCropLayout } from '../../../app/screens/scanner/review/boxLayout';

test('the crop layout shows the bounding box of the corners', () => {
  const corners = [
    [110, 100],
    [300, 120],
    [290, 200],
    [100, 190],
  ];

  expect(getCropLayout({ corners, width: 400, height: 300 })).toMatchObject({
    size: { width: 200, height: 100 },
    photoStyle: { left: '-50%', top: '-100%', width: '200%', height: '300%' },
  });
});
