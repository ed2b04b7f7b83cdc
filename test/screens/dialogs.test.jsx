import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Button from '../../app/components/Button';
import { useOverlays } from '../../app/hooks/useOverlays';
import { ServicesContext } from '../../app/hooks/useServices';
import Dialog from '../../app/modals/Dialog';
import OverlayProvider from '../../app/modals/OverlayProvider';
import { useProgressDialog } from '../../app/modals/useProgressDialog';
import { createFakeServices } from '../fakes';
import { fillField, pressButton } from '../support/renderApp';

const renderInProviders = (element) =>
  render(
    <SafeAreaProvider>
      <ServicesContext value={createFakeServices()}>
        <OverlayProvider>{element}</OverlayProvider>
      </ServicesContext>
    </SafeAreaProvider>,
  );

const NameDialog = ({ onAnswer }) => {
  const [name, setName] = useState('');
  const { confirm } = useOverlays();
  return (
    <Dialog title="Rename" confirmButton={{ label: 'Save', onPress: () => onAnswer(name) }}>
      <TextInput aria-label="Name" value={name} onChangeText={setName} />
      <Button label="Help" onPress={() => confirm({ title: 'About names' })} />
    </Dialog>
  );
};

const RenameButton = ({ onAnswer }) => {
  const { showDialog } = useOverlays();
  return <Button label="Open" onPress={() => showDialog(NameDialog).then(onAnswer)} />;
};

const TaskButton = ({ task }) => {
  const { runWithProgress } = useProgressDialog();
  return <Button label="Run" onPress={() => runWithProgress('Working', task)} />;
};

test('showDialog resolves to the answer', async () => {
  const onAnswer = jest.fn();
  await renderInProviders(<RenameButton onAnswer={onAnswer} />);
  await pressButton('Open');

  await fillField('Name', 'Dana');
  await pressButton('Save');

  expect(onAnswer.mock.calls).toEqual([['Dana']]);
});

test('a dialog keeps its state while a second one covers it', async () => {
  await renderInProviders(<RenameButton />);
  await pressButton('Open');
  await fillField('Name', 'Dana');

  await pressButton('Help');
  await pressButton('Cancel');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dana');
});

test('a Dialog rendered inside a screen throws', async () => {
  await expect(renderInProviders(<Dialog title="Rename" />)).rejects.toThrow('showDialog()');
});

test('the progress dialog shows the reported fraction', async () => {
  const runTask = ({ onProgress }) => new Promise(() => onProgress(0.4));
  await renderInProviders(<TaskButton task={runTask} />);

  await pressButton('Run');

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});

test('the progress dialog closes when the task fails', async () => {
  await renderInProviders(<TaskButton task={() => Promise.reject(new Error('Failed'))} />);

  await pressButton('Run');

  await screen.findByRole('alert');
  expect(screen.queryByText('Working')).toBeNull();
});

describe('a dialog whose content overflows', () => {
  async function openDialog() {
    await renderInProviders(<RenameButton />);
    await pressButton('Open');
    const field = await screen.findByLabelText('Name');
    await fireEvent(field, 'layout', { nativeEvent: { layout: { height: 300 } } });
    await fireEvent(field, 'contentSizeChange', 326, 500);
    return field;
  }

  test('marks that more lies below', async () => {
    await openDialog();
    expect(screen.getByTestId('more-below')).toBeOnTheScreen();
  });

  test('drops the marker at the end', async () => {
    const field = await openDialog();

    await fireEvent.scroll(field, { nativeEvent: { contentOffset: { y: 200 } } });

    expect(screen.queryByTestId('more-below')).toBeNull();
  });
});
