import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Notice from '../../components/Notice';
import RadioMark from '../../components/RadioMark';
import Dialog from '../../modals/Dialog';
import { findStaleCompany } from '../../resumes/applications/coverLetter';
import { formatCount } from '../../utils/text';
import { usePdfActions } from '../resumes/preview/usePdfActions';
import TemplateThumbnail from '../resumes/TemplateThumbnail';
import { useResumeLayout } from '../resumes/useResumeLayout';
import { getCompanyName } from './describeApplications';
import ListRow from './ListRow';

const DOCUMENT_LABELS = { both: 'Letter and resume', resume: 'Resume only', letter: 'Letter only' };

const DocumentOption = ({ label, document, isSelected, onPress }) => {
  const { resume, entries, letter } = document;
  const { pages } = useResumeLayout(resume, entries, resume.template, letter);
  return (
    <View
      className={clsx('rounded-button border-2', isSelected ? 'border-focus' : 'border-divider')}
    >
      <ListRow
        role="radio"
        aria-checked={isSelected}
        leading={<TemplateThumbnail {...document} width={28} />}
        title={label}
        subtitle={`${letter?.includesResume ? 'One PDF, ' : ''}${formatCount(pages.length, 'page')}`}
        trailing={<RadioMark isSelected={isSelected} />}
        onPress={onPress}
      />
    </View>
  );
};

/** Answers true once a document is shared, exported or printed. */
const ShareDialog = ({ application, documents, onEditField, onAnswer }) => {
  const kinds = Object.keys(DOCUMENT_LABELS).filter((kind) => documents[kind]);
  const [selectedKind, setSelectedKind] = useState(kinds[0]);
  const { getActionProps } = usePdfActions({
    ...documents[selectedKind],
    onDone: () => onAnswer(true),
    onEditField: (fieldName) => {
      onAnswer(false);
      onEditField(fieldName);
    },
  });
  const letterText =
    documents[selectedKind].letter?.blocks.map(({ text }) => text).join('\n') ?? '';
  const { company, coverLetter } = application;
  const staleCompany = findStaleCompany(letterText, coverLetter.sourceCompanies, company);

  return (
    <Dialog
      title="What are you sending?"
      message={getCompanyName(application)}
      onClose={() => onAnswer(false)}
      actions={
        <View className="gap-2.5">
          <Button icon="export-variant" label="Share" {...getActionProps('share')} />
          <ButtonRow>
            <Button variant="secondary" label="Export PDF" {...getActionProps('export')} />
            <Button variant="secondary" label="Print" {...getActionProps('print')} />
          </ButtonRow>
          <Button variant="quiet" size="compact" label="Cancel" onPress={() => onAnswer(false)} />
        </View>
      }
    >
      {staleCompany && (
        <Notice icon="alert-outline" text={`The letter still names ${staleCompany}.`} />
      )}
      <View role="radiogroup" className="gap-2">
        {kinds.map((kind) => (
          <DocumentOption
            key={kind}
            label={DOCUMENT_LABELS[kind]}
            document={documents[kind]}
            isSelected={kind === selectedKind}
            onPress={() => setSelectedKind(kind)}
          />
        ))}
      </View>
    </Dialog>
  );
};

export default ShareDialog;
