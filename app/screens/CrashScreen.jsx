import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import IconBadge from '../components/IconBadge';
import Screen from '../components/Screen';
import OverlayProvider from '../modals/OverlayProvider';

/** The error boundary's fallback. It has its own OverlayProvider, as the app's may have failed. */
const CrashScreen = ({ resetErrorBoundary }) => (
  <OverlayProvider>
    <Screen>
      <EmptyState
        illustration={<IconBadge icon="alert-circle-outline" tone="danger" shape="circle" />}
        title="Something went wrong"
        message="Everything you saved is still on this phone."
      >
        <Button label="Try again" icon="refresh" onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  </OverlayProvider>
);

export default CrashScreen;
