import { View } from 'react-native';
import AppText from '../../../components/AppText';
import SectionLabel from '../../../components/SectionLabel';
import Surface from '../../../components/Surface';

const TermGroup = ({ title, description, children = [] }) => (
  <>
    <SectionLabel className="mt-2">{title}</SectionLabel>
    <Surface className="gap-3 p-4">
      {Boolean(description) && (
        <AppText variant="subtitle" color="secondary">
          {description}
        </AppText>
      )}
      {children.length > 0 && (
        <View className="-my-1.5 flex-row flex-wrap gap-x-2">{children}</View>
      )}
    </Surface>
  </>
);

export default TermGroup;
