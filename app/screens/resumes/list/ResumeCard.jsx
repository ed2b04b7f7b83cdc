import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Surface from '../../../components/Surface';
import Touchable from '../../../components/Touchable';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { TEMPLATES } from '../../../resumes/templates';
import { formatRecentDate } from '../../../utils/dates';
import { getDisplayTitle } from '../getDisplayTitle';
import TemplateThumbnail from '../TemplateThumbnail';
import { useFocusedResume } from '../useResume';

const PADDING = 16;

const ResumeCard = ({ resume, onDuplicate, onDelete }) => {
  const navigation = useNavigation();
  const { entries } = useFocusedResume(resume.id);
  const thumbnailWidth = useIsNarrow() ? 78 : 100;
  const title = getDisplayTitle(resume);
  const templateText = `${TEMPLATES[resume.template].label} template`;
  const updateText = `Updated ${formatRecentDate(resume.updatedAt).replace('Today', 'today')}`;

  return (
    <Surface className="mx-4 mb-3">
      <Touchable
        label={`${title}, ${templateText}, ${updateText}`}
        onPress={() => navigation.navigate('ResumeEditor', { resumeId: resume.id })}
        className="flex-row items-start gap-4 p-4 pr-3"
      >
        <TemplateThumbnail resume={resume} entries={entries} width={thumbnailWidth} />
        <View className="flex-1 gap-0.5 pb-[52px] pt-1">
          <View className="flex-row gap-1">
            <AppText variant="rowTitle" numberOfLines={2} className="flex-1">
              {title}
            </AppText>
            <Icon name="chevron-right" color="muted" />
          </View>
          <AppText variant="subtitle" color="secondary">
            {templateText}
          </AppText>
          <AppText variant="metadata" color="muted" className="mt-1">
            {updateText}
          </AppText>
        </View>
      </Touchable>
      <View
        className="absolute bottom-0 right-0 flex-row items-center justify-between border-t border-divider py-1.5 pr-1"
        style={{ left: thumbnailWidth + 2 * PADDING }}
      >
        <Button
          variant="text"
          size="compact"
          icon="content-copy"
          label="Duplicate"
          aria-label={`Duplicate ${title}`}
          onPress={() => onDuplicate(resume)}
          className="-ml-2 shrink"
        />
        <IconButton
          icon="trash-can-outline"
          color="muted"
          label={`Delete ${title}`}
          onPress={() => onDelete(resume)}
        />
      </View>
    </Surface>
  );
};

export default memo(ResumeCard);
