import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { useOverlays } from '../../../hooks/useOverlays';
import { formatNumber, joinNonEmpty } from '../../../utils/text';
import SettingsSection from '../../settings/SettingsSection';
import ImportListDialog from './ImportListDialog';
import ImportListRow from './ImportListRow';

const SHOWN_NOTICE_COUNT = 3;
const ROW_INSET = 50;

const describeNotice = ({ reason, location, sample }) => ({
  title: reason,
  subtitle: joinNonEmpty([location, sample], ' · '),
});

/** The `problems` or the `warnings` of an ImportPlan. */
const NoticeSection = ({ title, icon, notices }) => {
  const { showDialog } = useOverlays();
  if (notices.length === 0) return null;
  return (
    <SettingsSection title={title} dividerInset={ROW_INSET}>
      {notices
        .slice(0, SHOWN_NOTICE_COUNT)
        .map(describeNotice)
        .map((notice, index) => (
          <View key={index} className="flex-row items-center gap-3 px-4 py-2">
            <Icon name={icon} color="warningText" />
            <View className="flex-1">
              <AppText weight="medium">{notice.title}</AppText>
              <AppText variant="label" weight="regular" color="secondary" numberOfLines={2}>
                {notice.subtitle}
              </AppText>
            </View>
          </View>
        ))}
      {notices.length > SHOWN_NOTICE_COUNT && (
        <ImportListRow
          text={`Show all ${formatNumber(notices.length)}`}
          onPress={() =>
            showDialog(ImportListDialog, { title, items: notices, describeItem: describeNotice })
          }
        />
      )}
    </SettingsSection>
  );
};

export default NoticeSection;
