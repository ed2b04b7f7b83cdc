import ResumeEditorScreen from '../screens/resumes/editor/ResumeEditorScreen';
import ResumeEntryScreen from '../screens/resumes/entry/ResumeEntryScreen';
import JobMatchScreen from '../screens/resumes/jobMatch/JobMatchScreen';
import ResumeListScreen from '../screens/resumes/list/ResumeListScreen';

export const RESUME_ROUTES = {
  tabScreen: ResumeListScreen,
  stackScreens: {
    ResumeEditor: ResumeEditorScreen,
    ResumeEntry: ResumeEntryScreen,
    JobMatch: JobMatchScreen,
  },
};
