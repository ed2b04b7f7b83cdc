import { useContext } from 'react';
import { StoreContext } from '../../hooks/useAppStore';
import { useContactFileExport } from '../contacts/useContactFileExport';
import SettingsRow from './SettingsRow';

const ExportContactsRow = () => {
  const store = useContext(StoreContext);
  const exportContacts = useContactFileExport();
  return (
    <SettingsRow
      icon="export-variant"
      title="Export contacts"
      subtitle="To Excel, a CRM or an address book"
      onPress={() => exportContacts(store.getState().contacts)}
    />
  );
};

export default ExportContactsRow;
