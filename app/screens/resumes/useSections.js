import { useMemo } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { getResumeLocale } from '../../resumes/languages';
import {
  getSectionFields,
  getSectionKind,
  getSections,
  getSectionTitle,
} from '../../resumes/sections';
import NameDialog from './NameDialog';
import { getSectionItems } from './sectionForms';

/** Returns the resume's sections, their `items` for a list, and the functions that change them. */
export function useSections(resume, entries) {
  const updateResume = useAppStore((state) => state.updateResume);
  const { showDialog } = useOverlays();
  const { languageCode } = useMemo(() => getResumeLocale(resume, entries), [resume, entries]);
  const sections = getSections(resume, entries);

  const saveSections = (changedSections) =>
    updateResume(resume.id, getSectionFields(changedSections));

  const renameSection = (sectionId) => {
    const section = sections.find(({ id }) => id === sectionId);
    const isCustom = getSectionKind(sectionId) === 'custom';
    const defaultTitle = isCustom
      ? undefined
      : getSectionTitle({ ...section, title: '' }, languageCode);
    return showDialog(NameDialog, {
      title: 'Rename section',
      message: defaultTitle && 'Leave it empty for the standard heading.',
      label: 'Heading',
      name: getSectionTitle(section, languageCode),
      placeholder: defaultTitle,
      onSave: (name) => {
        const renamedSection = { ...section, title: name === defaultTitle ? '' : name };
        return saveSections(sections.map((other) => (other === section ? renamedSection : other)));
      },
    });
  };

  return { sections, items: getSectionItems(sections, languageCode), saveSections, renameSection };
}
