import { useIsFocused } from '@react-navigation/native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { EmptyState, type EmptyStateProps } from './EmptyState';

/** For the outcome of a request, which appears away from a screen reader's focus. */
export function AnnouncedEmptyState(props: EmptyStateProps) {
  const isFocused = useIsFocused();
  useAnnouncement(isFocused ? props.title : null);
  return <EmptyState {...props} />;
}
