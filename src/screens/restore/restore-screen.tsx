import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RestoreFlow } from '@/features/backup/restore-flow';

export function RestoreScreen(): ReactElement {
  const navigation = useNavigation();

  return (
    <RestoreFlow
      onBack={() => navigation.goBack()}
      onDone={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Dashboard' }))}
    />
  );
}
