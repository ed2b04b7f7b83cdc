import Screen from '../../../components/Screen';
import ThemeProvider from '../../../theme/ThemeProvider';

/** A Screen that is dark in both schemes, like the camera before it. */
const DarkScreen = ({ children }) => (
  <ThemeProvider scheme="dark">
    <Screen>{children}</Screen>
  </ThemeProvider>
);

export default DarkScreen;
