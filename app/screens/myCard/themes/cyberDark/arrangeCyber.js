import { getLogoSlotHeight, LOGO_SLOT_WIDTH } from '../../card/logoPlacement';
import { getFittingScale, listWords } from '../../layout/wrapCardText';
import { styles } from './styles';

const WIDTH = 300;
// Text beside the traces or the large photo ends here.
const NARROW_WIDTH = 204;
const CURSOR_WIDTH = 16;
const COMPANY_MARKER = { text: '//', width: 19 };
export const HEADER_GAP = 8;

/** The company is beside the images, or below them if that would split one of its words. */
function listHeaderBlocks(company, style, imagesWidth, slotHeight) {
  const block = { key: 'company', texts: [company], marker: COMPANY_MARKER, style };
  if (imagesWidth === 0) return [{ ...block, minHeight: 22 }];
  const width = WIDTH - imagesWidth;
  const isBeside = getFittingScale(listWords(company), style, width - COMPANY_MARKER.width) === 1;
  return isBeside
    ? [{ ...block, width, minHeight: slotHeight }]
    : [
        { key: 'images', minHeight: slotHeight },
        { ...block, gap: 2 },
      ];
}

export function arrangeCyber(content, isCompact) {
  const { name, jobTitle, company, phone, email, website, logo, photo } = content;
  const slotHeight = getLogoSlotHeight(isCompact);
  const hasHeaderPhoto = isCompact && Boolean(photo);
  const imagesWidth =
    (logo ? LOGO_SLOT_WIDTH + HEADER_GAP : 0) + (hasHeaderPhoto ? slotHeight + HEADER_GAP : 0);
  const companyStyle = isCompact ? { ...styles.company, letterSpacing: 0.3 } : styles.company;
  const lowerWidth = isCompact ? WIDTH : NARROW_WIDTH;
  const createDetailBlock = ([label, value]) => ({
    key: label,
    texts: [value],
    marker: { text: label, style: styles.detailLabel, width: isCompact ? 32 : 36 },
    style: styles.detail,
    width: lowerWidth,
    leading: isCompact ? 1.4 : 1.55,
  });

  return {
    isCompact,
    slotHeight,
    width: WIDTH,
    top: isCompact ? 22 : 26,
    height: isCompact ? 157 : 146,
    blocks: [
      ...listHeaderBlocks(company, companyStyle, imagesWidth, slotHeight),
      {
        key: 'name',
        texts: [name],
        style: styles.name,
        width: WIDTH - CURSOR_WIDTH,
        minScale: 0.7,
        leading: 1.2,
        maxLineCount: 1,
        gap: 2,
      },
      {
        key: 'jobTitle',
        texts: [jobTitle],
        marker: { text: '>', width: 14 },
        style: styles.jobTitle,
        width: lowerWidth,
        maxLineCount: 1,
        gap: 2,
      },
      { key: 'space', isFlexible: true, minHeight: 4 },
      ...Object.entries({ TEL: phone, MAIL: email, WEB: website }).map(createDetailBlock),
    ],
  };
}
