import { getLogoSlotHeight } from '../../card/logoPlacement';
import { styles } from './styles';

const MAX_WIDTH = 302;
const PHOTO_GAP = 10;

/** The last block is the band, whose `gap` is its vertical padding. */
export function arrangeMarble(content, isCompact) {
  const { name, jobTitle, company, phone, email, website, logo, photo } = content;
  const photoSize = isCompact ? 52 : 76;
  const widthWithoutPhoto = isCompact ? MAX_WIDTH : 256;
  const companyBlock = {
    key: 'company',
    texts: [company],
    style: isCompact ? { ...styles.company, letterSpacing: 1.2 } : styles.company,
    maxLineCount: 1,
    gap: logo ? 6 : 0,
  };
  const headerBlocks = logo
    ? [{ key: 'logo', minHeight: getLogoSlotHeight(isCompact) }]
    : [companyBlock, { key: 'rule', minHeight: 1, gap: 7 }];

  return {
    photoSize,
    width: photo ? MAX_WIDTH - photoSize - PHOTO_GAP : widthWithoutPhoto,
    height: isCompact ? 182 : 174,
    blocks: [
      ...headerBlocks,
      {
        key: 'name',
        texts: [name],
        style: styles.name,
        minScale: 0.7,
        leading: 1.2,
        maxLineCount: 1,
        gap: logo ? 2 : 7,
      },
      { key: 'jobTitle', texts: [jobTitle], style: styles.jobTitle, leading: 1.25, gap: 1 },
      ...(logo ? [companyBlock] : []),
      {
        key: 'band',
        texts: [phone, email, website],
        separator: '\u00a0\u00a0 |\u00a0\u00a0 ',
        style: styles.detail,
        width: 318,
        minHeight: 18,
        leading: 1.45,
        gap: 18,
      },
    ],
  };
}
