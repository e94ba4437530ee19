import { NavigationContext, useNavigation, usePreventRemove } from '@react-navigation/native';
import { use } from 'react';

import { useConfirm } from '@/components/ui/useConfirm';

interface LeaveGuardProps {
  title: string;
  message: string;
}

/** While mounted inside a navigator, asks before the screen is left. */
export function LeaveGuard(props: LeaveGuardProps) {
  return use(NavigationContext) ? <NavigatorLeaveGuard {...props} /> : null;
}

function NavigatorLeaveGuard({ title, message }: LeaveGuardProps) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(true, ({ data }) => {
    void confirm({ title, message, confirmLabel: 'Leave', cancelLabel: 'Stay' }).then(
      (isConfirmed) => isConfirmed && navigation.dispatch(data.action),
    );
  });
  return null;
}
