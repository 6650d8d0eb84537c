import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { useCasesCachedAhead } from '../hooks/background/useCasesCachedAhead';
import { useFreshUser } from '../hooks/background/useFreshUser';
import { useLiveUpdates } from '../hooks/background/useLiveUpdates';
import { useOtherTabs } from '../hooks/background/useOtherTabs';
import { useScheduledReminders } from '../hooks/background/useScheduledReminders';
import { useTickingClock } from '../hooks/background/useTickingClock';
import { useUploadDraining } from '../hooks/background/useUploadDraining';
import { useApp } from '../stores/context';

/** What goes on behind every screen. It draws nothing, so its state changes redraw nothing. */
export function BackgroundWork(): null {
  const { reminders } = useApp().device;
  const linkTo = useLinkTo();
  useEffect(() => reminders?.onOpen(linkTo), [reminders, linkTo]);

  useTickingClock();
  useFreshUser();
  useLiveUpdates();
  useUploadDraining();
  useOtherTabs();
  useScheduledReminders();
  useCasesCachedAhead();
  return null;
}
