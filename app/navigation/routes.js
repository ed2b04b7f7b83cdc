import ApplicationEditScreen from '../screens/applications/ApplicationEditScreen';
import ApplicationPreviewScreen from '../screens/applications/ApplicationPreviewScreen';
import ApplicationScreen from '../screens/applications/detail/ApplicationScreen';
import CoverLetterScreen from '../screens/applications/letter/CoverLetterScreen';
import ApplicationSectionsScreen from '../screens/applications/tailor/ApplicationSectionsScreen';
import ApplicationSummaryScreen from '../screens/applications/tailor/ApplicationSummaryScreen';
import ApplicationTailorScreen from '../screens/applications/tailor/ApplicationTailorScreen';
import CardImageScreen from '../screens/contacts/CardImageScreen';
import ContactDetailScreen from '../screens/contacts/ContactDetailScreen';
import ContactEditScreen from '../screens/contacts/ContactEditScreen';
import ContactListScreen from '../screens/contacts/ContactListScreen';
import ContactImportScreen from '../screens/contacts/importing/ContactImportScreen';
import MyCardScreen from '../screens/myCard/MyCardScreen';
import ProfileEditScreen from '../screens/myCard/ProfileEditScreen';
import ResumeDesignScreen from '../screens/resumes/design/ResumeDesignScreen';
import ResumePersonalScreen from '../screens/resumes/details/ResumePersonalScreen';
import ResumeSummaryScreen from '../screens/resumes/details/ResumeSummaryScreen';
import ResumeEditorScreen from '../screens/resumes/editor/ResumeEditorScreen';
import ResumeReorderScreen from '../screens/resumes/editor/ResumeReorderScreen';
import ResumeEntryScreen from '../screens/resumes/entry/ResumeEntryScreen';
import JobMatchScreen from '../screens/resumes/jobMatch/JobMatchScreen';
import ResumeListScreen from '../screens/resumes/list/ResumeListScreen';
import ResumeSkillsScreen from '../screens/resumes/skills/ResumeSkillsScreen';
import ResumeTextScreen from '../screens/resumes/textImport/ResumeTextScreen';
import BatchReviewScreen from '../screens/scanner/BatchReviewScreen';
import BatchScreen from '../screens/scanner/BatchScreen';
import CardBackScreen from '../screens/scanner/CardBackScreen';
import PhotoReviewScreen from '../screens/scanner/PhotoReviewScreen';
import ScannerScreen from '../screens/scanner/ScannerScreen';
import EmailTemplateScreen from '../screens/settings/EmailTemplateScreen';
import LicenseScreen from '../screens/settings/licenses/LicenseScreen';
import LicensesScreen from '../screens/settings/licenses/LicensesScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TagsScreen from '../screens/settings/tags/TagsScreen';

export const TAB_ROUTES = [
  { name: 'Contacts', label: 'Contacts', icon: 'account-multiple', component: ContactListScreen },
  { name: 'MyCard', label: 'My Card', icon: 'card-account-details', component: MyCardScreen },
  { name: 'Resumes', label: 'Resumes', icon: 'file-document', component: ResumeListScreen },
  { name: 'Settings', label: 'Settings', icon: 'cog', component: SettingsScreen },
];

/** The screens that are pushed above the tabs, by route name. */
export const STACK_ROUTES = {
  ContactDetail: ContactDetailScreen,
  ContactEdit: ContactEditScreen,
  ContactImport: ContactImportScreen,
  CardImage: CardImageScreen,

  Scanner: ScannerScreen,
  PhotoReview: PhotoReviewScreen,
  Batch: BatchScreen,
  BatchReview: BatchReviewScreen,
  CardBack: CardBackScreen,

  ProfileEdit: ProfileEditScreen,

  ResumeText: ResumeTextScreen,
  ResumeEditor: ResumeEditorScreen,
  ResumePersonal: ResumePersonalScreen,
  ResumeSummary: ResumeSummaryScreen,
  ResumeSkills: ResumeSkillsScreen,
  ResumeReorder: ResumeReorderScreen,
  ResumeDesign: ResumeDesignScreen,
  ResumeEntry: ResumeEntryScreen,
  JobMatch: JobMatchScreen,

  Application: ApplicationScreen,
  ApplicationEdit: ApplicationEditScreen,
  ApplicationPreview: ApplicationPreviewScreen,
  ApplicationSections: ApplicationSectionsScreen,
  ApplicationSummary: ApplicationSummaryScreen,
  ApplicationTailor: ApplicationTailorScreen,
  CoverLetter: CoverLetterScreen,

  Tags: TagsScreen,
  EmailTemplate: EmailTemplateScreen,
  Licenses: LicensesScreen,
  License: LicenseScreen,
};
