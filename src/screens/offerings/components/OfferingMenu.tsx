import Archive from 'lucide-react-native/icons/archive';
import Copy from 'lucide-react-native/icons/copy';
import Pause from 'lucide-react-native/icons/pause';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/overlays/ActionMenu';
import type { Schemas } from '@/lib/api/types';

import { getOfferingTitle } from '../formatting';
import { CommandDialog, type ConfirmedCommand } from './CommandDialog';

const MENU_ITEMS = [
  { command: 'pause', icon: Pause, isDestructive: false },
  { command: 'duplicate', icon: Copy, isDestructive: false },
  { command: 'archive', icon: Archive, isDestructive: true },
  { command: 'delete', icon: Trash, isDestructive: true },
] as const;

export function OfferingMenu({ offering }: { offering: Schemas['Offering'] }): ReactElement {
  const { t } = useTranslation();
  const [activeCommand, setActiveCommand] = useState<ConfirmedCommand | null>(null);
  const actions = MENU_ITEMS.filter(({ command }) => offering.allowedActions.includes(command)).map(
    ({ command, ...item }) => ({
      ...item,
      label: t(`offerings.commands.${command}.action`),
      description: t(`offerings.commands.${command}.description`),
      requiresConnection: true,
      onPress: () => setActiveCommand(command),
    }),
  );

  return (
    <>
      <ActionMenu title={getOfferingTitle(offering)} actions={actions} />
      {activeCommand && (
        <CommandDialog offering={offering} command={activeCommand} onDismiss={() => setActiveCommand(null)} />
      )}
    </>
  );
}
