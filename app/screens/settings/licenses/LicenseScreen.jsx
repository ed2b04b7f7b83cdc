import AppText from '../../../components/AppText';
import Divider from '../../../components/Divider';
import Screen from '../../../components/Screen';
import ScrollArea from '../../../components/ScrollArea';
import StackHeader from '../../../components/StackHeader';
import Surface from '../../../components/Surface';
import { findBundledWork } from './bundledWorks';

const LicenseScreen = ({ route }) => {
  const { name, notice, license } = findBundledWork(route.params.workId);
  return (
    <Screen>
      <StackHeader title="License" />
      <ScrollArea hasInputs={false}>
        <Surface className="gap-3 p-4">
          <AppText variant="rowTitle" role="heading">
            {name}
          </AppText>
          <AppText variant="subtitle">{notice}</AppText>
          <Divider />
          {license.paragraphs.map((paragraph, index) => (
            <AppText key={index} variant="subtitle" color="secondary">
              {paragraph}
            </AppText>
          ))}
        </Surface>
      </ScrollArea>
    </Screen>
  );
};

export default LicenseScreen;
