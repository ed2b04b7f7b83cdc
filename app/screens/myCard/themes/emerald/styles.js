export const MINT = '#6EE7B7';
const PALE_MINT = '#A7F3D0';
export const EMERALD = '#065F46';
export const DARK_GREEN = '#022C22';

export const styles = {
  name: { fontFamily: 'Inter_700Bold', fontSize: 31, letterSpacing: -1.1, color: '#FFFFFF' },
  familyName: { fontFamily: 'Inter_300Light' },
  monogram: {
    fontFamily: 'Inter_700Bold',
    fontSize: 22,
    letterSpacing: -0.8,
    color: PALE_MINT,
  },
  company: {
    fontFamily: 'Inter_600SemiBold',
    fontSize: 9,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
    color: MINT,
  },
  jobTitle: { fontFamily: 'Inter_500Medium', fontSize: 11, color: PALE_MINT },
  detail: { fontFamily: 'Inter_400Regular', fontSize: 9.5, color: '#ECFDF5' },
  caption: { fontFamily: 'Inter_400Regular', color: PALE_MINT },
};
