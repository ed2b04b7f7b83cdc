import { clsx } from 'clsx';
import pluralize from 'pluralize';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import { formatCount, formatNumber } from '../../../utils/text';

const NOUNS = { contacts: 'Contact', tags: 'Tag', resumes: 'Resume', profile: 'Card' };

const BackupCounts = ({ counts }) => (
  <View className="flex-row flex-wrap rounded-button bg-background py-3">
    {Object.entries(NOUNS).map(([name, noun], index) => (
      <View
        key={name}
        accessible
        aria-label={formatCount(counts[name], noun.toLowerCase())}
        className={clsx('grow items-center px-1', index > 0 && 'border-l border-outline')}
      >
        <AppText variant="dialogTitle">{formatNumber(counts[name])}</AppText>
        <AppText variant="metadata" color="secondary">
          {pluralize(noun, counts[name])}
        </AppText>
      </View>
    ))}
  </View>
);

export default BackupCounts;
