import { getLogoSlotHeight } from '../../card/logoPlacement';
import { styles } from './styles';

export function arrangeEmerald(content, isCompact) {
  const { stackedName, jobTitle, company, phone, email, website, logo } = content;
  return {
    width: 222,
    height: isCompact ? 174 : 162,
    blocks: [
      { key: 'logo', minHeight: logo ? getLogoSlotHeight(isCompact) : 0 },
      {
        key: 'company',
        texts: [logo ? '' : company],
        style: isCompact ? { ...styles.company, letterSpacing: 0.7 } : styles.company,
        maxLineCount: 1,
      },
      { key: 'upperSpace', isFlexible: true, minHeight: 2 },
      {
        key: 'name',
        texts: stackedName,
        style: isCompact ? { ...styles.name, fontSize: 25, letterSpacing: -0.8 } : styles.name,
        minScale: 0.65,
        leading: 1.02,
      },
      {
        key: 'role',
        texts: [jobTitle, logo ? company : ''],
        separator: ' · ',
        style: styles.jobTitle,
        leading: 1.3,
        gap: 4,
      },
      { key: 'lowerSpace', isFlexible: true, minHeight: 4 },
      { key: 'phone', texts: [phone], style: styles.detail, leading: isCompact ? 1.4 : 1.55 },
      {
        key: 'links',
        texts: [email, website],
        separator: '\u00a0\u00a0 /\u00a0\u00a0 ',
        style: styles.detail,
        leading: isCompact ? 1.4 : 1.55,
      },
    ],
  };
}
