export const OBSIDIAN = '#26231F';
export const GOLD = '#E3C77E';
export const DARK_GOLD = '#C99E4A';
export const GOLD_GRADIENT = ['#B8893A', '#F6E3A1', DARK_GOLD, '#FBEFC0', '#B8893A'];

export const styles = {
  name: {
    fontFamily: 'CormorantGaramond_600SemiBold',
    fontSize: 24,
    letterSpacing: 3.4,
    textTransform: 'uppercase',
  },
  jobTitle: {
    fontFamily: 'Inter_500Medium',
    fontSize: 9,
    letterSpacing: 2,
    textTransform: 'uppercase',
    color: '#E7DCC0',
  },
  company: {
    fontFamily: 'CormorantGaramond_500Medium_Italic',
    fontSize: 14,
    color: GOLD,
  },
  detail: { fontFamily: 'Inter_400Regular', fontSize: 9, color: '#CFC6B0' },
  caption: { fontFamily: 'Inter_400Regular', color: '#CFC6B0' },
};
