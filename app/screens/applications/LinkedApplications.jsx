import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import DividedList from '../../components/DividedList';
import SectionLabel from '../../components/SectionLabel';
import Surface from '../../components/Surface';
import { useAppStore } from '../../hooks/useAppStore';
import { findLinkedApplications } from '../../resumes/applications/people';
import { STATUSES } from '../../resumes/applications/statuses';
import Badge from './Badge';
import { getCompanyName } from './describeApplications';
import ListRow, { ROW_TEXT_INSET } from './ListRow';
import Monogram from './Monogram';

/** The applications of a contact. Renders nothing when there are none. */
const LinkedApplications = ({ contact }) => {
  const navigation = useNavigation();
  const allApplications = useAppStore((state) => state.applications);
  const applications = useMemo(
    () => findLinkedApplications(allApplications, [contact]),
    [allApplications, contact],
  );
  if (applications.length === 0) return null;

  return (
    <>
      <SectionLabel className="mt-2">Applications</SectionLabel>
      <Surface>
        <DividedList inset={ROW_TEXT_INSET}>
          {applications.map((application) => {
            const { label, tone } = STATUSES[application.status];
            return (
              <ListRow
                key={application.id}
                leading={<Monogram name={getCompanyName(application)} />}
                title={getCompanyName(application)}
                subtitle={application.role}
                accessibilityHint={label}
                trailing={<Badge text={label} tone={tone} />}
                onPress={() => navigation.push('Application', { applicationId: application.id })}
              />
            );
          })}
        </DividedList>
      </Surface>
    </>
  );
};

export default LinkedApplications;
