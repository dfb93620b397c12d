import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { LeaveDialog } from './Dialog';

interface Props {
  isActive: boolean;
  title?: string;
  message?: string;
  /** Awaited before the screen closes. */
  onLeave?: () => unknown;
}

/** Asks before the screen is closed by the back button, Android's Back or the iOS swipe gesture. */
export function LeaveGuard({ isActive, title, message, onLeave }: Props) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <LeaveDialog
      title={title}
      message={message}
      onClose={() => setBlockedAction(undefined)}
      onConfirm={async () => {
        await onLeave?.();
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
