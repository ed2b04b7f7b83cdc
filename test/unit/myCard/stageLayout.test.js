import { getStageLayout } from '../../../app/screens/myCard/motion/getStageLayout';

test('fits the card within the margins of a narrow screen', () => {
  expect(getStageLayout({ width: 320, height: 600 }, 250, 70).front.width).toBeCloseTo(280);
});

test('shrinks the QR side instead of scrolling on a short screen', () => {
  const { back } = getStageLayout({ width: 320, height: 440 }, 230, 70);
  expect(back.contentHeight).toBe(440);
  expect(back.centerY + back.height / 2).toBeLessThanOrEqual(440 - 70);
});

test('does not scroll the front because of a tall QR side', () => {
  expect(getStageLayout({ width: 320, height: 440 }, 230, 130).front.contentHeight).toBe(440);
});

test('scrolls when large text makes the controls too tall', () => {
  const { front } = getStageLayout({ width: 320, height: 440 }, 500, 70);
  expect(front.contentHeight).toBeGreaterThan(500 + front.height);
});
