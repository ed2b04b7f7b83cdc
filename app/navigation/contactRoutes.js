import CardImageScreen from '../screens/contacts/CardImageScreen';
import ContactDetailScreen from '../screens/contacts/ContactDetailScreen';
import ContactEditScreen from '../screens/contacts/ContactEditScreen';
import ContactListScreen from '../screens/contacts/ContactListScreen';
import BatchReviewScreen from '../screens/scanner/BatchReviewScreen';
import BatchScreen from '../screens/scanner/BatchScreen';
import ScannerScreen from '../screens/scanner/ScannerScreen';
import ScanScreen from '../screens/scanner/ScanScreen';

export const CONTACT_ROUTES = {
  tabScreen: ContactListScreen,
  stackScreens: {
    ContactDetail: ContactDetailScreen,
    ContactEdit: ContactEditScreen,
    CardImage: CardImageScreen,
    Scanner: ScannerScreen,
    Scan: ScanScreen,
    Batch: BatchScreen,
    BatchReview: BatchReviewScreen,
  },
};
