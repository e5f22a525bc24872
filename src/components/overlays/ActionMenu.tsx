import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/IconBadge';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { useIsOnline } from '@/stores/connectivityStore';

import { Sheet } from './Sheet';

interface MenuAction {
  icon: LucideIcon;
  label: string;
  description?: string;
  isDestructive?: boolean;
  requiresConnection?: boolean;
  onPress(): void;
}

interface Props {
  title: string;
  /** `false` entries are left out, so that a list can be written as `isAllowed && { … }`. */
  actions: (MenuAction | false)[];
}

/** A header's "more" button and its sheet. */
export function ActionMenu({ title, actions }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet title={title} actions={actions} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

/** Shown while it is mounted. */
export function ActionSheet({ title, actions, onDismiss }: Props & { onDismiss(): void }): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      {actions
        .filter((action) => action !== false)
        .map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            titleColor={action.isDestructive ? 'danger' : undefined}
            leading={<IconBadge icon={action.icon} tone={action.isDestructive ? 'danger' : 'neutral'} size={36} />}
            trailing={null}
            isDisabled={action.requiresConnection && !isOnline}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        ))}
    </Sheet>
  );
}
