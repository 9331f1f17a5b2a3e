import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import RestoreFlow from '../../components/vault/RestoreFlow';

export default function VaultRestoreScreen(): ReactElement {
  const navigation = useNavigation();
  return <RestoreFlow onClose={() => navigation.goBack()} />;
}
