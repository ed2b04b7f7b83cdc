import { CJK, UNKNOWN } from '../../../app/scanning/ocr/modelFormat';
import { LATIN_CLASSES, SCRIPT_CLASSES } from '../../../scripts/models/alphabet';
import { isHangul } from '../../../scripts/models/cjkCharacters';
import { convertLabel } from '../../../scripts/training/batchGradient';

test('turns several words outside the alphabet into one UNKNOWN', () => {
  expect(convertLabel('Иван Петров, CEO', LATIN_CLASSES, () => false)).toBe(`${UNKNOWN}, CEO`);
});

test('turns each CJK character into its own CJK', () => {
  expect(convertLabel('서울 3', SCRIPT_CLASSES, isHangul)).toBe(`${CJK}${CJK} 3`);
});
