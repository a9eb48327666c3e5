import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Asks before a screen with typed text is left. Spread `dialog` on a DiscardDialog, and call
 * `allowLeaving` just before navigating away from a form that has been saved.
 */
export function useLeaveGuard(isDirty) {
  const navigation = useNavigation();
  const isAllowed = useRef(false);
  const [leaveAction, setLeaveAction] = useState(null);

  usePreventRemove(isDirty, ({ data: { action } }) =>
    isAllowed.current ? navigation.dispatch(action) : setLeaveAction(action),
  );

  return {
    allowLeaving() {
      isAllowed.current = true;
    },
    dialog: {
      isOpen: leaveAction !== null,
      onClose: () => setLeaveAction(null),
      onConfirm: () => navigation.dispatch(leaveAction),
    },
  };
}
