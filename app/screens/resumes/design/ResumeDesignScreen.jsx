import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import StackHeader from '../../../components/StackHeader';
import SwitchRow from '../../../components/SwitchRow';
import { useAppStore } from '../../../hooks/useAppStore';
import { useGoBack } from '../../../hooks/useGoBack';
import { useSnackbarClearance } from '../../../hooks/useSnackbarClearance';
import { TEMPLATES } from '../../../resumes/templates';
import { useTheme } from '../../../theme/useTheme';
import PagePreview from '../preview/PagePreview';
import { useResume } from '../useResume';
import { useResumeLayout } from '../useResumeLayout';
import DesignControls from './DesignControls';
import ExcessAdvice from './ExcessAdvice';
import FitStatus from './FitStatus';
import PhotoButton from './PhotoButton';

const MIN_BOTTOM_PADDING = 8;
const TARGET_TEXTS = { 1: 'one page', 2: 'two pages' };

const ResumeDesignScreen = ({ route }) => {
  const { resume, entries } = useResume(route.params.resumeId);
  const { content, paperSize, fittedResume } = useResumeLayout(resume, entries);
  const updateResume = useAppStore((state) => state.updateResume);
  const goBack = useGoBack();
  const handleLayout = useSnackbarClearance();
  const insets = useSafeAreaInsets();
  const { shadows } = useTheme();
  const { pageTarget } = resume;
  const isOver = fittedResume.excessLineCount > 0;
  const changeResume = (changes) => updateResume(resume.id, changes);

  const fitSwitch = (
    <SwitchRow
      label={`Fit to ${TARGET_TEXTS[pageTarget ?? 1] ?? `${pageTarget} pages`}`}
      isOn={pageTarget !== null}
      onChange={(isOn) => changeResume({ pageTarget: isOn ? 1 : null })}
    />
  );

  return (
    <Screen>
      <StackHeader title="Design" actions={<Button size="small" label="Done" onPress={goBack} />} />
      <PagePreview
        resume={resume}
        entries={entries}
        scale={isOver ? 'width' : 'page'}
        missedPageTarget={isOver ? pageTarget : null}
      />
      <View
        className="max-h-[54%] rounded-t-[20px] bg-surface px-4 pt-3"
        onLayout={handleLayout}
        style={{
          paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING),
          boxShadow: shadows.floating,
        }}
      >
        {isOver ? (
          <>
            {fitSwitch}
            <ExcessAdvice
              resume={resume}
              content={content}
              fittedResume={fittedResume}
              onChange={changeResume}
            />
          </>
        ) : (
          <ScrollView className="-mx-4 shrink grow-0" contentContainerClassName="px-4">
            <DesignControls
              resume={resume}
              entries={entries}
              languageCode={content.languageCode}
              paperSize={paperSize}
              onChange={changeResume}
            />
            <View className="mt-1.5 flex-row items-center gap-4">
              {TEMPLATES[resume.template].showsPhoto && <PhotoButton resume={resume} />}
              <View className="flex-1">{fitSwitch}</View>
            </View>
            {pageTarget !== null && <FitStatus fittedResume={fittedResume} />}
          </ScrollView>
        )}
      </View>
    </Screen>
  );
};

export default ResumeDesignScreen;
