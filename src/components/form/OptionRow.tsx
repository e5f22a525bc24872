import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import { useColors } from '@/lib/useColors';

import type { SelectOption } from './selectOptions';

const ICONS = {
  radio: { selected: CircleCheck, unselected: Circle },
  checkbox: { selected: SquareCheck, unselected: Square },
};

interface Props {
  option: SelectOption;
  role: keyof typeof ICONS;
  isSelected: boolean;
  onSelect(value: string): void;
}

export function OptionRow({ option, role, isSelected, onSelect }: Props): ReactElement {
  const colors = useColors();
  const icon = ICONS[role][isSelected ? 'selected' : 'unselected'];
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={() => onSelect(option.value)}>
      <View style={isSelected && { backgroundColor: colors.infoTint }}>
        <ListRow
          title={option.label}
          subtitle={option.description}
          trailing={<Icon icon={icon} size={22} color={isSelected ? 'info' : 'textSecondary'} />}
        />
      </View>
    </Touchable>
  );
}
