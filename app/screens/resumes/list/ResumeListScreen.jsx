import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import FloatingButton from '../../../components/FloatingButton';
import Illustration from '../../../components/Illustration';
import Screen from '../../../components/Screen';
import SegmentedControl from '../../../components/SegmentedControl';
import TabHeader from '../../../components/TabHeader';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFocusedStore } from '../../../hooks/useFocusedStore';
import { getNewResumeValues } from '../../../resumes/newResume';
import ApplicationList from '../../applications/list/ApplicationList';
import ResumeList from './ResumeList';
import { useResumeImport } from './useResumeImport';
import { useStartingCard } from './useStartingCard';

const LISTS = [
  { value: 'resumes', label: 'Resumes' },
  { value: 'applications', label: 'Applications' },
];

const ResumeListScreen = ({ navigation }) => {
  const resumes = useFocusedStore((state) => state.resumes);
  const chooseStartingCard = useStartingCard();
  const createResume = useAppStore((state) => state.createResume);
  const [listName, setListName] = useState('resumes');
  const importResume = useResumeImport();

  const startResume = async () => {
    // The button still receives presses during the transition to the editor.
    if (!navigation.isFocused()) return;
    const choice = await chooseStartingCard();
    if (!choice) return;
    const resume = await createResume(getNewResumeValues(choice.card, resumes));
    navigation.navigate('ResumeEditor', { resumeId: resume.id });
  };

  const renderResumes = () =>
    resumes.length === 0 ? (
      <EmptyState
        illustration={<Illustration name="resume" />}
        title="No resumes yet"
        message="Write it once, then try five templates."
      >
        <Button icon="plus" label="New resume" onPress={startResume} />
        <Button variant="text" label="Start from one you have" onPress={importResume} />
      </EmptyState>
    ) : (
      <>
        <ResumeList resumes={resumes} />
        <FloatingButton icon="plus" label="New" aria-label="New resume" onPress={startResume} />
      </>
    );

  return (
    <Screen>
      <TabHeader
        title="Resumes"
        action={
          listName === 'resumes' && (
            <Button
              variant="tonal"
              size="small"
              icon="file-import-outline"
              label="Import"
              aria-label="Import a resume"
              onPress={importResume}
            />
          )
        }
      >
        <View className="px-4 pb-3">
          <SegmentedControl options={LISTS} value={listName} onChange={setListName} />
        </View>
      </TabHeader>
      {listName === 'resumes' ? (
        renderResumes()
      ) : (
        <ApplicationList onStartResume={() => setListName('resumes')} />
      )}
    </Screen>
  );
};

export default ResumeListScreen;
