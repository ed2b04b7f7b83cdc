import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import IconBadge from '../../../components/IconBadge';
import ProgressBar from '../../../components/ProgressBar';
import Screen from '../../../components/Screen';
import StackHeader from '../../../components/StackHeader';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useGoBack } from '../../../hooks/useGoBack';
import ColumnsStep from './ColumnsStep';
import PreviewStep from './PreviewStep';
import { useContactImport } from './useContactImport';
import { useImportSteps } from './useImportSteps';

const READING_TITLE = 'Reading contacts…';

/** Imports the temporary file `route.params.uri`, which may have a `name`. Nothing is saved before the last step. */
const ContactImportScreen = ({ route }) => {
  const { step, table, updateColumn, confirmColumns, returnToColumns } = useImportSteps(
    route.params.uri,
  );
  const pickOtherFile = useContactImport({ replacesScreen: true });
  const goBack = useGoBack();
  const isAfterColumns = table !== null && step.name !== 'columns';
  useAndroidBack(returnToColumns, isAfterColumns);

  return (
    <Screen>
      <StackHeader
        title={step.name === 'columns' ? 'Match columns' : 'Import contacts'}
        leading={isAfterColumns ? 'back' : 'close'}
        onLeave={isAfterColumns ? returnToColumns : goBack}
      />
      {step.name === 'reading' && (
        <View className="flex-1 justify-center gap-4 px-10 pb-20">
          <AppText variant="header" className="text-center">
            {READING_TITLE}
          </AppText>
          <ProgressBar label={READING_TITLE} fraction={step.percent / 100} />
        </View>
      )}
      {step.name === 'failed' && (
        <EmptyState
          illustration={<IconBadge icon="file-alert-outline" tone="danger" shape="circle" />}
          title="This file can’t be imported"
          message={`${step.error.message} Nothing was changed.`}
        >
          <Button label="Choose another file" onPress={pickOtherFile} />
        </EmptyState>
      )}
      {step.name === 'columns' && (
        <ColumnsStep
          fileName={route.params.name}
          table={table}
          onChangeColumn={updateColumn}
          onContinue={confirmColumns}
        />
      )}
      {step.name === 'preview' && <PreviewStep plan={step.plan} />}
    </Screen>
  );
};

export default ContactImportScreen;
