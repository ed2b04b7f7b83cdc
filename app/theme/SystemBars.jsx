import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';

/** Makes the system bars legible over a background of `scheme`. The last one mounted applies. */
const SystemBars = ({ scheme }) => {
  const contentStyle = scheme === 'dark' ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={contentStyle} />
      <NavigationBar style={contentStyle} />
    </>
  );
};

export default SystemBars;
