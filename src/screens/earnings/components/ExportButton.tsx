import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { useIsOnline } from '@/stores/connectivityStore';

interface Props {
  label: string;
  isBusy: boolean;
  hasRows: boolean;
  onPress(): void;
}

export function ExportButton({ hasRows, ...props }: Props): ReactElement {
  const isOnline = useIsOnline();
  return <IconButton icon={Download} isDisabled={!isOnline || !hasRows} {...props} />;
}
