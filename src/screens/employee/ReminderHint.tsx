import { use, useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Callout } from '../../components/feedback';
import { InFrontContext } from '../../hooks/data/reads';
import { useReminders } from '../../hooks/data/reminders';
import { useApp } from '../../stores/context';

/** Shows once: until it is dismissed, or its screen is left. */
export function ReminderHint(): ReactElement | null {
  const { preferences } = useApp();
  const seen = useStore(preferences, ({ reminderHintSeen }) => reminderHintSeen);
  const shown = [useReminders().permission === 'denied', use(InFrontContext), !seen].every(Boolean);

  useEffect(() => (shown ? () => preferences.setState({ reminderHintSeen: true }) : undefined), [shown, preferences]);

  if (!shown) return null;
  return (
    <Callout
      kind="info"
      icon="notifications-off"
      message="Reminders are off. To get one the day before an appointment, allow notifications in your phone’s settings."
      action={{ label: 'Got it', onPress: () => preferences.setState({ reminderHintSeen: true }) }}
    />
  );
}
