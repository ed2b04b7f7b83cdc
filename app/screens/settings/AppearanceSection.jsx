import { View } from 'react-native';
import SegmentedControl from '../../components/SegmentedControl';
import { useAppStore } from '../../hooks/useAppStore';
import SettingsSection from './SettingsSection';

const OPTIONS = [
  { value: 'system', label: 'System', icon: 'cellphone' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
];

const AppearanceSection = () => {
  const appearance = useAppStore((state) => state.settings.appearance);
  const updateSettings = useAppStore((state) => state.updateSettings);
  return (
    <SettingsSection title="Appearance">
      <View className="p-2">
        <SegmentedControl
          options={OPTIONS}
          value={appearance}
          onChange={(value) => updateSettings({ appearance: value })}
        />
      </View>
    </SettingsSection>
  );
};

export default AppearanceSection;
