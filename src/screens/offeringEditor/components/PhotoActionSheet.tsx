import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/overlays/ActionMenu';
import type { DraftPhoto } from '@/lib/drafts/draft';

import { movePhoto } from '../photoList';

interface Props {
  photos: DraftPhoto[];
  index: number;
  onChange(photos: DraftPhoto[]): void;
  onDismiss(): void;
}

export function PhotoActionSheet({ photos, index, onChange, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const moveTo = (targetIndex: number): void => onChange(movePhoto(photos, index, targetIndex));
  return (
    <ActionSheet
      title={t('common.photoViewer.position', { number: index + 1, total: photos.length })}
      onDismiss={onDismiss}
      actions={[
        index > 0 && { icon: Star, label: t('editor.photos.makeCover'), onPress: () => moveTo(0) },
        index > 1 && { icon: ArrowLeft, label: t('editor.photos.moveEarlier'), onPress: () => moveTo(index - 1) },
        index < photos.length - 1 && {
          icon: ArrowRight,
          label: t('editor.photos.moveLater'),
          onPress: () => moveTo(index + 1),
        },
        {
          icon: Trash,
          label: t('editor.photos.remove'),
          isDestructive: true,
          onPress: () => onChange(photos.filter((_photo, otherIndex) => otherIndex !== index)),
        },
      ]}
    />
  );
}
