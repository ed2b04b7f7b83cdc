import { View } from 'react-native';

import MarbleBackground from './MarbleBackground';

const MarbleSwatch = ({ size }) => (
  <>
    <MarbleBackground width={size * 3} height={size * 2} />
    <View className="absolute inset-x-0 bottom-0 h-1/4 bg-[#DCC391]" />
  </>
);

export default MarbleSwatch;
