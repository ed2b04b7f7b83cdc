import { getLogoSlotHeight } from '../../card/logoPlacement';
import { styles } from './styles';

export function arrangeIvory({ name, jobTitle, company, phone, email, website, logo }, isCompact) {
  const hasDetails = Boolean(phone || email || website);
  return {
    left: isCompact ? 96 : 141,
    width: isCompact ? 238 : 192,
    height: isCompact ? 178 : 170,
    badge: isCompact ? { centerX: 50, radius: 30 } : { centerX: 74, radius: 43 },
    blocks: [
      { key: 'logo', minHeight: logo ? getLogoSlotHeight(isCompact) : 0 },
      {
        key: 'name',
        texts: [name],
        style: styles.name,
        minScale: 0.75,
        leading: 1.1,
        maxLineCount: 2,
        gap: logo ? 3 : 0,
      },
      {
        key: 'role',
        texts: [jobTitle, company],
        separator: ', ',
        style: styles.role,
        leading: 1.15,
        maxLineCount: 2,
        gap: 1,
      },
      { key: 'rule', minHeight: hasDetails ? 1 : 0, gap: isCompact ? 6 : 9 },
      {
        key: 'details',
        texts: [phone, email, website],
        style: isCompact ? { ...styles.detail, letterSpacing: 0.1 } : styles.detail,
        leading: 1.5,
        gap: isCompact ? 6 : 9,
      },
    ],
  };
}
