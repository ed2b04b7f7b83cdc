export const IVORY = '#FFFDF6';
export const BRONZE = '#8A7350';

const LETTERPRESS = {
  textShadowColor: '#FFFFFF',
  textShadowOffset: { width: 0.3, height: 0.7 },
  // Android draws no shadow with a radius of 0.
  textShadowRadius: 0.1,
};

export const styles = {
  name: {
    ...LETTERPRESS,
    fontFamily: 'CormorantGaramond_600SemiBold',
    fontSize: 28,
    color: '#292524',
  },
  monogram: {
    ...LETTERPRESS,
    fontFamily: 'CormorantGaramond_600SemiBold',
    fontSize: 29,
    letterSpacing: -1,
    color: '#5C4A2E',
  },
  role: {
    fontFamily: 'CormorantGaramond_500Medium_Italic',
    fontSize: 13.5,
    color: '#6B5636',
  },
  detail: {
    fontFamily: 'Inter_400Regular',
    fontSize: 9,
    letterSpacing: 0.5,
    color: '#57534E',
  },
  caption: { fontFamily: 'Inter_400Regular', color: '#57534E' },
};
