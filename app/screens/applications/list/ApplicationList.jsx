import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import Button from '../../../components/Button';
import {
  DRAW_DISTANCE,
  FIRST_DRAW_PROPS,
  UNSCROLLED_DRAW_DISTANCE,
} from '../../../components/drawDistances';
import EmptyState from '../../../components/EmptyState';
import FloatingButton, { FLOATING_BUTTON_CLEARANCE } from '../../../components/FloatingButton';
import Illustration from '../../../components/Illustration';
import { useAppStore } from '../../../hooks/useAppStore';
import { useToday } from '../../../hooks/useToday';
import { groupByStatus } from '../../../resumes/applications/statuses';
import ApplicationRow from './ApplicationRow';
import StatusHeading from './StatusHeading';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: FLOATING_BUTTON_CLEARANCE };
const SCROLL_ANCHORING = { disabled: true };

// An item is an application, or the group that heads the applications after it.
const isApplication = (item) => item?.id !== undefined;
const getItemKey = (item) => (isApplication(item) ? `application ${item.id}` : item.status);
const getItemType = (item) => (isApplication(item) ? 'application' : 'heading');

/** `onStartResume` is offered instead of a new application while there is no resume. */
const ApplicationList = ({ onStartResume }) => {
  const navigation = useNavigation();
  const applications = useAppStore((state) => state.applications);
  const hasResume = useAppStore((state) => state.resumes.length > 0);
  const today = useToday();
  const [isClosedExpanded, setIsClosedExpanded] = useState(false);
  const [hasScrolled, setHasScrolled] = useState(false);
  const items = useMemo(
    () =>
      groupByStatus(applications).flatMap((group) =>
        group.status === 'closed' && !isClosedExpanded ? group : [group, ...group.applications],
      ),
    [applications, isClosedExpanded],
  );
  const openApplication = useCallback(
    (applicationId) => navigation.navigate('Application', { applicationId }),
    [navigation],
  );
  const startApplication = () => navigation.navigate('ApplicationEdit', {});

  if (applications.length === 0) {
    return (
      <EmptyState
        illustration={<Illustration name="application" />}
        title="No applications yet"
        message="Tailor a resume to each job, keep what you sent, and see who you know there."
      >
        {hasResume ? (
          <Button icon="plus" label="New application" onPress={startApplication} />
        ) : (
          <Button icon="plus" label="Start with a resume" onPress={onStartResume} />
        )}
      </EmptyState>
    );
  }

  const renderItem = ({ item, index }) =>
    isApplication(item) ? (
      <ApplicationRow
        application={item}
        today={today}
        isFirst={!isApplication(items[index - 1])}
        isLast={!isApplication(items[index + 1])}
        onOpen={openApplication}
      />
    ) : (
      <StatusHeading
        status={item.status}
        count={item.applications.length}
        isExpanded={isClosedExpanded}
        onToggle={
          item.status === 'closed' ? () => setIsClosedExpanded(!isClosedExpanded) : undefined
        }
      />
    );

  return (
    <>
      <FlashList
        data={items}
        drawDistance={hasScrolled ? DRAW_DISTANCE : UNSCROLLED_DRAW_DISTANCE}
        onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && setHasScrolled(true)}
        renderItem={renderItem}
        overrideProps={FIRST_DRAW_PROPS}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={CONTENT_STYLE}
      />
      <FloatingButton
        icon="plus"
        label="New"
        aria-label="New application"
        onPress={startApplication}
      />
    </>
  );
};

export default ApplicationList;
