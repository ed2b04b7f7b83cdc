import { useState } from 'react';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import IconBadge from '../components/IconBadge';
import Screen from '../components/Screen';
import { useAppStore } from '../hooks/useAppStore';
import { useRestore } from './settings/backup/useRestore';

const LoadErrorScreen = () => {
  const load = useAppStore((state) => state.load);
  const loadError = useAppStore((state) => state.loadError);
  const startRestore = useRestore();
  const [retryStatus, setRetryStatus] = useState('idle');

  // A successful load unmounts this screen, so only a failed retry shows its final status.
  const retryLoad = async () => {
    setRetryStatus('pending');
    await load();
    setRetryStatus('failed');
  };

  return (
    <Screen>
      <EmptyState
        illustration={<IconBadge icon="database-alert-outline" tone="danger" shape="circle" />}
        title={`Your data ${retryStatus === 'failed' ? 'still ' : ''}couldn’t be loaded`}
        message={loadError?.message}
      >
        <Button
          icon="refresh"
          label="Retry"
          isBusy={retryStatus === 'pending'}
          onPress={retryLoad}
        />
        <Button variant="secondary" icon="backup-restore" label="Restore" onPress={startRestore} />
      </EmptyState>
    </Screen>
  );
};

export default LoadErrorScreen;
