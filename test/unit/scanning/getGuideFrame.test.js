import { getGuideFrame } from '../../../app/screens/scanner/camera/getGuideFrame';

// A 24 mm equivalent lens, whose 4:3 frame is 26 by 34.6 mm.
const FOCAL_LENGTH_MM = 24;

function getCardDistanceMm(area, zoomFactor) {
  const pointsPerFrameMm = Math.max(area.width / 26, area.height / 34.6);
  const cardImageWidthMm = getGuideFrame(area, zoomFactor).width / pointsPerFrameMm;
  return (85 * FOCAL_LENGTH_MM * zoomFactor) / cardImageWidthMm;
}

describe.each([1, 1.5, 3])('at a zoom factor of %d', (zoomFactor) => {
  test.each([
    { width: 320, height: 360 },
    { width: 390, height: 605 },
    { width: 820, height: 950 },
  ])('a card fills the guide in $width × $height points from 20 cm or more', (area) => {
    expect(getCardDistanceMm(area, zoomFactor)).toBeGreaterThanOrEqual(200);
  });
});
