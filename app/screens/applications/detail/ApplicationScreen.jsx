import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Footer from '../../../components/Footer';
import IconBadge from '../../../components/IconBadge';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import ScrollArea from '../../../components/ScrollArea';
import StackHeader from '../../../components/StackHeader';
import Surface from '../../../components/Surface';
import { getWebsiteUrl } from '../../../contacts/links';
import { useAppStore } from '../../../hooks/useAppStore';
import { useGoBack } from '../../../hooks/useGoBack';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useOverlays } from '../../../hooks/useOverlays';
import { useServices } from '../../../hooks/useServices';
import { DELETE_CONFIRMATION } from '../../../modals/confirmations';
import { getCompanyName } from '../describeApplications';
import ListRow from '../ListRow';
import Monogram from '../Monogram';
import { useApplication } from '../useApplication';
import { useDocumentActions } from '../useDocumentActions';
import DraftDocuments from './DraftDocuments';
import NextStepCard from './NextStepCard';
import PeopleSection from './PeopleSection';
import SentDocuments from './SentDocuments';
import StatusDialog from './StatusDialog';
import StatusSteps from './StatusSteps';

const ApplicationScreen = ({ navigation, route }) => {
  const { applicationId } = route.params;
  const state = useApplication(applicationId);
  const { application, documents } = state;
  const deleteApplication = useAppStore((store) => store.deleteApplication);
  const { openPreview, openShareDialog } = useDocumentActions(state);
  const { confirm, showDialog } = useOverlays();
  const { linking } = useServices();
  const isNarrow = useIsNarrow();
  const goBack = useGoBack();
  // The screen stays mounted while it slides out after a deletion.
  if (!application) {
    return (
      <Screen>
        <StackHeader />
      </Screen>
    );
  }

  const company = getCompanyName(application);
  const linkUrl = getWebsiteUrl(application.link);
  const editDetails = () => navigation.navigate('ApplicationEdit', { applicationId });
  const changeStatus = (status) => showDialog(StatusDialog, { application, status });
  const openSentPdf = () => openPreview(documents.both ? 'both' : 'resume');
  const confirmDeletion = async () => {
    const isConfirmed = await confirm({
      ...DELETE_CONFIRMATION,
      title: `Delete the application to ${company}?`,
      message: 'Its letter, notes and sent copy go too. Your resume stays. This can’t be undone.',
    });
    if (!isConfirmed) return;
    await deleteApplication(applicationId);
    goBack();
  };

  return (
    <Screen>
      <StackHeader
        actions={
          <>
            {Boolean(linkUrl) && (
              <IconButton
                icon="open-in-new"
                label="Open the posting"
                onPress={() => linking.openUrl(linkUrl)}
              />
            )}
            <IconButton
              icon="trash-can-outline"
              label="Delete application"
              onPress={confirmDeletion}
              className="-mr-2.5"
            />
          </>
        }
      >
        <View className="flex-row items-center gap-3 px-4">
          <Monogram name={company} size={48} />
          <View className="flex-1">
            <AppText
              variant="headline"
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
            >
              {company}
            </AppText>
            {Boolean(application.role) && (
              <AppText
                variant="subtitle"
                color="secondary"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {application.role}
              </AppText>
            )}
          </View>
        </View>
        <StatusSteps application={application} onSelect={changeStatus} />
      </StackHeader>
      <ScrollArea hasInputs={false} isAboveBar={Boolean(documents)}>
        <NextStepCard application={application} />
        {!documents && (
          <Surface>
            <ListRow
              leading={<IconBadge icon="file-document-outline" />}
              title="Choose a resume"
              subtitle="Then tailor it and write a letter"
              onPress={editDetails}
            />
          </Surface>
        )}
        {documents && application.sent && <SentDocuments {...state} onOpen={openSentPdf} />}
        {documents && !application.sent && <DraftDocuments {...state} />}
        <PeopleSection application={application} />
        <Surface>
          <ListRow
            leading={<IconBadge icon="text-box-outline" />}
            title="Posting and notes"
            subtitle={application.notes || 'Also the company, role and link'}
            onPress={editDetails}
          />
        </Surface>
      </ScrollArea>
      {documents && (
        <Footer>
          {application.sent ? (
            <ButtonRow>
              <Button
                variant="secondary"
                icon="export-variant"
                label="Share"
                onPress={openShareDialog}
              />
              <Button
                icon={isNarrow ? undefined : 'file-document-outline'}
                label="Open sent PDF"
                onPress={openSentPdf}
              />
            </ButtonRow>
          ) : (
            <ButtonRow>
              <Button
                variant="secondary"
                label="Mark applied"
                onPress={() => changeStatus('applied')}
              />
              <Button icon="export-variant" label="Share" onPress={openShareDialog} />
            </ButtonRow>
          )}
        </Footer>
      )}
    </Screen>
  );
};

export default ApplicationScreen;
