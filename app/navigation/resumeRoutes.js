import ResumeListScreen from '../screens/resumes/ResumeListScreen';

export const RESUME_ROUTES = { tabScreen: ResumeListScreen, stackScreens: {} };
