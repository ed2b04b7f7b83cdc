export const CYAN = '#22D3EE';
export const MAGENTA = '#E879F9';
export const NAVY = '#050816';

const REGULAR_FAMILY = 'JetBrainsMono_400Regular';

export const styles = {
  name: {
    fontFamily: 'JetBrainsMono_700Bold',
    fontSize: 25,
    letterSpacing: -0.8,
    color: '#F8FAFC',
  },
  company: {
    fontFamily: REGULAR_FAMILY,
    fontSize: 9,
    letterSpacing: 1,
    textTransform: 'uppercase',
    color: '#F0ABFC',
  },
  jobTitle: { fontFamily: REGULAR_FAMILY, fontSize: 11, color: CYAN },
  detailLabel: {
    fontFamily: REGULAR_FAMILY,
    fontSize: 9,
    letterSpacing: 0.6,
    color: '#94A3B8',
  },
  detail: { fontFamily: REGULAR_FAMILY, fontSize: 9.5, color: '#E2E8F0' },
  caption: { fontFamily: REGULAR_FAMILY, color: CYAN },
};
