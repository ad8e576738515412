import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RestoreFlow } from '@/features/backup/restore-flow';
import { useCloseScreen } from '@/features/use-close-screen';

export function RestoreScreen(): ReactElement {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();

  return (
    <RestoreFlow
      onBack={closeScreen}
      onDone={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Dashboard' }))}
    />
  );
}
