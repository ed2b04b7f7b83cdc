export const MARBLE = '#FAF7EF';
export const BRASS = '#A8874E';

export const styles = {
  name: {
    fontFamily: 'SourceSerif4_400Regular',
    fontSize: 28,
    letterSpacing: -0.5,
    color: '#2B2318',
  },
  company: {
    fontFamily: 'SourceSerif4_600SemiBold',
    fontSize: 9,
    letterSpacing: 2.4,
    textTransform: 'uppercase',
    color: '#6F5527',
  },
  jobTitle: {
    fontFamily: 'SourceSerif4_400Regular_Italic',
    fontSize: 13,
    color: '#5A4A30',
  },
  detail: {
    fontFamily: 'SourceSerif4_600SemiBold',
    fontSize: 10,
    color: '#33280F',
  },
  caption: { fontFamily: 'SourceSerif4_400Regular', color: '#4A3C25' },
};
