import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useColors } from '@/lib/useColors';

import { Input } from './Input';

const DEBOUNCE_MS = 200;

interface Props {
  placeholder: string;
  autoFocus?: boolean;
  /** Receives the trimmed text once typing pauses, so that a keystroke re-renders no list. */
  onSearch(text: string): void;
}

export function SearchInput({ placeholder, autoFocus, onSearch }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [text, setText] = useState('');
  const reportText = useEffectEvent(onSearch);

  useEffect(() => {
    const timer = setTimeout(() => reportText(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <Input
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={text}
      onChangeText={setText}
      autoFocus={autoFocus}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      maxLength={100}
      frameStyle={{ backgroundColor: colors.surface }}
      leading={<Icon icon={Search} size={18} />}
      trailing={
        text !== '' && (
          <IconButton variant="plain" icon={X} label={t('common.clearSearch')} onPress={() => setText('')} />
        )
      }
    />
  );
}
