import { getLogoSlotHeight } from '../../card/logoPlacement';
import { styles } from './styles';

const SUNBURST_HEIGHT = 36;

function getEmblemHeight({ logo, photo }, isCompact) {
  if (logo || photo) return getLogoSlotHeight(isCompact);
  return isCompact ? 0 : SUNBURST_HEIGHT;
}

export function arrangeObsidian(content, isCompact) {
  const { name, jobTitle, company, phone, email, website } = content;
  return {
    width: 302,
    height: 160,
    blocks: [
      { key: 'emblem', minHeight: getEmblemHeight(content, isCompact) },
      {
        key: 'name',
        texts: [name],
        style: styles.name,
        minScale: 0.7,
        leading: 1.15,
        maxLineCount: 1,
        gap: 3,
      },
      {
        key: 'jobTitle',
        texts: [jobTitle],
        style: isCompact ? { ...styles.jobTitle, letterSpacing: 1 } : styles.jobTitle,
        maxLineCount: 1,
        gap: 2,
      },
      { key: 'divider', minHeight: 6, gap: isCompact ? 4 : 8 },
      { key: 'company', texts: [company], style: styles.company, leading: 1.2, gap: 3 },
      {
        key: 'details',
        texts: [phone, email, website],
        separator: '\u00a0 ·\u00a0 ',
        style: styles.detail,
        leading: 1.4,
        gap: 4,
      },
    ],
  };
}
