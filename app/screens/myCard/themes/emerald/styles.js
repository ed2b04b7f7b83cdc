export const MINT = '#6EE7B7';
const PALE_MINT = '#A7F3D0';
export const DARK_GREEN = '#022C22';

export const styles = {
  name: { fontFamily: 'Inter_700Bold', fontSize: 31, letterSpacing: -1.1, color: '#FFFFFF' },
  firstNameLine: { lineHeight: 40 },
  secondNameLine: { fontFamily: 'Inter_300Light', lineHeight: 40, marginTop: -10 },
  monogram: {
    fontFamily: 'Inter_700Bold',
    fontSize: 22,
    lineHeight: 30,
    letterSpacing: -0.8,
    color: PALE_MINT,
  },
  company: {
    fontFamily: 'Inter_600SemiBold',
    fontSize: 8.5,
    lineHeight: 12,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
    color: MINT,
  },
  jobTitle: { fontFamily: 'Inter_500Medium', fontSize: 11, lineHeight: 15, color: PALE_MINT },
  detail: { fontFamily: 'Inter_400Regular', fontSize: 9.5, lineHeight: 15, color: '#ECFDF5' },
  caption: { fontFamily: 'Inter_400Regular', color: PALE_MINT },
};
