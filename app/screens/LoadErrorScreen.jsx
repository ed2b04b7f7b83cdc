import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import { useAppStore } from '../hooks/useAppStore';

const LoadErrorScreen = () => {
  const load = useAppStore((state) => state.load);
  return (
    <Screen>
      <EmptyState title="Your data couldn’t be loaded" message="Nothing was changed.">
        <Button label="Retry" onPress={load} />
      </EmptyState>
    </Screen>
  );
};

export default LoadErrorScreen;
