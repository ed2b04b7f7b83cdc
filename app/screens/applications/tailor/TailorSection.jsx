import DividedList from '../../../components/DividedList';
import SectionLabel from '../../../components/SectionLabel';
import Surface from '../../../components/Surface';
import { getHighlights } from '../../../resumes/highlights';
import { getSectionTitle } from '../../../resumes/sections';
import { describeEntry } from '../../resumes/sectionForms';
import VisibilityRow from './VisibilityRow';

/** One section's entries. They share a card unless one has highlights. */
const TailorSection = ({ section, entries, ...rowProps }) => {
  if (entries.length === 0) return null;
  const hasHighlights = entries.some(({ bullets }) => bullets.length > 0);
  const cards = hasHighlights ? entries.map((entry) => [entry]) : [entries];

  const renderRows = (entry) => [
    <VisibilityRow
      key="entry"
      isEntry
      id={entry.id}
      text={describeEntry(entry).title}
      subtitle={entry.heading && entry.subheading}
      hidden={entry.hidden}
      {...rowProps}
    />,
    ...(entry.hidden ? [] : getHighlights(entry)).map((highlight) => (
      <VisibilityRow key={highlight.id} {...highlight} {...rowProps} />
    )),
  ];

  return (
    <>
      <SectionLabel className="mt-2">{getSectionTitle(section)}</SectionLabel>
      {cards.map((cardEntries) => (
        <Surface key={cardEntries[0].id}>
          <DividedList inset={16}>{cardEntries.map(renderRows)}</DividedList>
        </Surface>
      ))}
    </>
  );
};

export default TailorSection;
