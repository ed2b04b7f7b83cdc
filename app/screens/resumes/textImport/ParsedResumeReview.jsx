import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import DividedList from '../../../components/DividedList';
import SectionLabel from '../../../components/SectionLabel';
import Surface from '../../../components/Surface';
import { useOverlays } from '../../../hooks/useOverlays';
import OptionDialog from '../../../modals/OptionDialog';
import { assignLine } from '../../../resumes/imports/text/parseResumeText';
import { BUILT_IN_SECTION_IDS, createEmptyEntry } from '../../../resumes/sections';
import { formatCount, joinNonEmpty } from '../../../utils/text';
import RowText from '../RowText';
import { describeEntry, describeSummary, getSectionItems } from '../sectionForms';
import SectionRow from '../SectionRow';
import UnassignedLines from './UnassignedLines';

function describeFoundEntry(sectionId, values) {
  const entry = { ...createEmptyEntry(sectionId), ...values };
  const { title, subtitle } = describeEntry(entry);
  const highlightCount = entry.bullets.length > 0 && formatCount(entry.bullets.length, 'highlight');
  return { title, subtitle: joinNonEmpty([entry.group, subtitle, highlightCount], ' · ') };
}

/** Returns { id, title, valueText } for each part that has content, with its `text` or `rows`. */
function listFoundParts({ personal: { links, ...details }, summary, sections, language }) {
  const personalText = joinNonEmpty(
    [...Object.values(details), ...links.map(({ url }) => url)],
    '\n',
  );
  const items = getSectionItems(sections, language ?? undefined);
  const sectionParts = sections.map(({ id, entries }, index) => ({
    ...items[index],
    valueText: String(entries.length),
    rows: entries.map((values) => describeFoundEntry(id, values)),
  }));
  return [
    { id: 'personal', title: 'Personal info', valueText: details.name, text: personalText },
    { id: 'summary', title: 'Summary', valueText: describeSummary(summary), text: summary },
    ...sectionParts,
  ].filter(({ text, rows }) => text || rows?.length > 0);
}

function listDestinations({ sections, language }) {
  const missingSections = BUILT_IN_SECTION_IDS.filter(
    (id) => !sections.some((section) => section.id === id),
  ).map((id) => ({ id, title: '' }));
  return getSectionItems([...sections, ...missingSections], language ?? undefined).map(
    ({ id, title, icon }) => ({ value: id, label: title, icon }),
  );
}

const ParsedResumeReview = ({ parsed, onChange }) => {
  const { showDialog } = useOverlays();
  const [openId, setOpenId] = useState('experience');

  const chooseDestination = async (lineIndex) => {
    const sectionId = await showDialog(OptionDialog, {
      title: 'Add to',
      options: listDestinations(parsed),
    });
    if (sectionId) onChange(assignLine(parsed, lineIndex, sectionId));
  };

  return (
    <>
      {parsed.unassignedLines.length > 0 && (
        <UnassignedLines lines={parsed.unassignedLines} onAssign={chooseDestination} />
      )}
      <SectionLabel className="-mb-1 mt-1">Found in your text</SectionLabel>
      <Surface>
        <DividedList inset={50}>
          {listFoundParts(parsed).map(({ id, title, valueText, text, rows }) => (
            <View key={id}>
              <SectionRow
                icon="check-circle"
                iconColor="success"
                title={title}
                valueText={valueText}
                isOpen={id === openId}
                onPress={() => setOpenId(id === openId ? null : id)}
              />
              {id === openId && (
                <View className="gap-2 pb-3 pl-[50px] pr-4">
                  {text && (
                    <AppText variant="subtitle" color="secondary">
                      {text}
                    </AppText>
                  )}
                  {rows?.map((row, index) => (
                    <View key={index} className="flex-row">
                      <RowText {...row} />
                    </View>
                  ))}
                </View>
              )}
            </View>
          ))}
        </DividedList>
      </Surface>
    </>
  );
};

export default ParsedResumeReview;
