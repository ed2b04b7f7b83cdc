import { createTemplate } from '../templates';
import { layOutSection } from '../templates/sections';
import { chooseSideSections } from '../templates/sideColumn';
import { layOutPages } from './layOutPages';
import { stackRows } from './rows';

/** A summary that comes first reads as part of the header in a template with a `lead` style. */
function splitLead(sections, template) {
  const hasLead = template.styles.lead && sections[0]?.kind === 'summary';
  return { lead: hasLead ? sections[0] : null, otherSections: sections.slice(hasLead ? 1 : 0) };
}

/**
 * @param {import('../resumeContent').ResumeContent} content
 * @param {import('../design').Design} design
 * @returns {import('./layOutPages').Page[]}
 */
export function layOutResume(content, design) {
  const template = createTemplate(design, content.direction);
  const { lead, otherSections } = splitLead(content.sections, template);
  const leadHeader = lead && template.layOutHeader(content, lead.text);
  // Only flowing text can continue on the next page, so a long summary stays a section.
  const isLeadShown = leadHeader && leadHeader.bottom < design.height / 2;
  const header = isLeadShown ? leadHeader : template.layOutHeader(content, '');
  const sections = isLeadShown ? otherSections : content.sections;
  const sideHeight = design.height - template.verticalMargin - header.sideTop;
  const { sideSections, sideRows } = chooseSideSections(sections, template, sideHeight);
  const mainSections = sections.filter((section) => !sideSections.includes(section));
  return layOutPages(template, design, content.direction, {
    header,
    layOutBlocks: (column) =>
      mainSections.flatMap((section) => layOutSection(section, template, column)),
    sideItems: stackRows(sideRows, header.sideTop),
  });
}
