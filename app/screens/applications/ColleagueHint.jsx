import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { useAppStore } from '../../hooks/useAppStore';
import { findColleagues } from '../../resumes/applications/people';
import { formatCount } from '../../utils/text';

/** Counts the contacts at the form's `company`. */
const ColleagueHint = ({ control }) => {
  const contacts = useAppStore((state) => state.contacts);
  const company = useDeferredValue(useWatch({ control, name: 'company' }));
  const count = useMemo(
    () => findColleagues({ company, link: '' }, contacts).length,
    [company, contacts],
  );
  if (count === 0) return null;
  return (
    <View aria-live="polite" className="-mt-1 flex-row items-center gap-1.5">
      <Icon name="account-multiple-outline" size={18} color="success" />
      <AppText variant="label" color="success" className="flex-1">
        {`You met ${formatCount(count, 'person')} at this company`}
      </AppText>
    </View>
  );
};

export default ColleagueHint;
