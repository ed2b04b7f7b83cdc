import { getStageLayout } from '../../../app/screens/myCard/motion/getStageLayout';

test('fits the card within the margins of a narrow screen', () => {
  expect(getStageLayout({ width: 320, height: 600 }, 250, 70).front.width).toBeCloseTo(280);
});

test('shrinks the QR side instead of scrolling on a short screen', () => {
  const { contentHeight, back } = getStageLayout({ width: 320, height: 440 }, 230, 70);
  expect(contentHeight).toBe(440);
  expect(back.centerY + back.height / 2).toBeLessThanOrEqual(440 - 70);
});

test('scrolls when large text makes the controls too tall', () => {
  const { contentHeight, front } = getStageLayout({ width: 320, height: 440 }, 500, 70);
  expect(contentHeight).toBeGreaterThan(500 + front.height);
});
