import { clsx } from 'clsx';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import {
  findStaleCompany,
  findStaleMentions,
  replaceCompany,
} from '../../../resumes/applications/coverLetter';

// Up to four words on the same line.
const LEADING_WORDS_PATTERN = /(?:\S+ +){0,4}\S*$/;
const TRAILING_WORDS_PATTERN = /^\S*(?: +\S+){0,4}/;
const MAX_CONTEXT_LENGTH = 80;

/** The name at `range`, marked, among the words around it. */
const Excerpt = ({ text, range: [start, end] }) => {
  const [leadingWords] = text
    .slice(0, start)
    .slice(-MAX_CONTEXT_LENGTH)
    .match(LEADING_WORDS_PATTERN);
  const [trailingWords] = text.slice(end, end + MAX_CONTEXT_LENGTH).match(TRAILING_WORDS_PATTERN);
  return (
    <AppText variant="label" weight="regular">
      {leadingWords.length < start && '…'}
      {leadingWords}
      <AppText variant="label" weight="bold" color="warningText" className="underline">
        {text.slice(start, end)}
      </AppText>
      {trailingWords}
      {end + trailingWords.length < text.length && '…'}
    </AppText>
  );
};

/** Shown while the field `name` still names the company of an earlier letter. */
const StaleCompanyWarning = ({ form, name, company }) => {
  const [text, sourceCompanies] = useWatch({
    control: form.control,
    name: [name, 'sourceCompanies'],
  });
  const staleCompany = findStaleCompany(text, sourceCompanies, company);
  const message = staleCompany && `Still names ${staleCompany}`;
  const isNarrow = useIsNarrow();
  useAnnouncement(message);
  if (!staleCompany) return null;

  const replaceName = () =>
    form.setValue(name, replaceCompany(text, staleCompany, company), { shouldDirty: true });
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 rounded-button bg-warning-soft pl-3 pr-1">
      <Icon name="alert-outline" size={18} color="warningText" />
      <View className="flex-1 gap-0.5 py-2">
        <AppText variant="label" color="warningText">
          {message}
        </AppText>
        <Excerpt text={text} range={findStaleMentions(text, staleCompany, company)[0]} />
      </View>
      <Button
        variant="text"
        size="compact"
        label="Replace"
        className={clsx(isNarrow && 'w-full')}
        aria-label={`Replace with ${company}`}
        onPress={replaceName}
      />
    </View>
  );
};

export default StaleCompanyWarning;
