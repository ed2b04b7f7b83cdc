import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { findStaleCompany, replaceCompany } from '../../../resumes/applications/coverLetter';

/** Shown while the field `name` still names the company of an earlier letter. */
const StaleCompanyWarning = ({ form, name, company }) => {
  const [text, sourceCompanies] = useWatch({
    control: form.control,
    name: [name, 'sourceCompanies'],
  });
  const staleCompany = findStaleCompany(text, sourceCompanies, company);
  const message = staleCompany && `Still names ${staleCompany}`;
  useAnnouncement(message);
  if (!staleCompany) return null;

  const replaceName = () =>
    form.setValue(name, replaceCompany(text, staleCompany, company), { shouldDirty: true });
  return (
    <View className="flex-row items-center gap-2 rounded-button bg-warning-soft pl-3 pr-1">
      <Icon name="alert-outline" size={18} color="warningText" />
      <AppText variant="label" color="warningText" className="flex-1 py-2">
        {message}
      </AppText>
      <Button
        variant="text"
        size="compact"
        label="Replace"
        aria-label={`Replace with ${company}`}
        onPress={replaceName}
      />
    </View>
  );
};

export default StaleCompanyWarning;
