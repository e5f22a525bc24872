import { useField } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Chip, ChipGroup } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import { OptionPicker } from '@/components/form/OptionPicker';
import languages from '@/constants/languages.gen.json';
import { getLanguageName } from '@/lib/languages';
import { toggleItem } from '@/lib/toggleItem';

const OPTIONS = languages.map(({ tag, name, nativeName }) => ({
  value: tag,
  label: name,
  description: nativeName === name ? undefined : nativeName,
}));

export function LanguagesField(): ReactElement {
  const { t } = useTranslation();
  const [{ value: tags }, , { setValue }] = useField<string[]>('languages');
  const [isOpen, setIsOpen] = useState(false);
  const toggleTag = (tag: string): void => void setValue(toggleItem(tags, tag));

  return (
    <Field name="languages" label={t('editor.fields.languages')}>
      <ChipGroup>
        {tags.map((tag) => (
          <Chip
            key={tag}
            isSelected
            label={getLanguageName(tag)}
            accessibilityLabel={t('editor.basics.removeLanguage', { language: getLanguageName(tag) })}
            trailingIcon={X}
            onPress={() => toggleTag(tag)}
          />
        ))}
        <Chip
          icon={Plus}
          label={t('editor.basics.addLanguage')}
          accessibilityLabel={t('editor.basics.addLanguageLabel')}
          onPress={() => {
            Keyboard.dismiss();
            setIsOpen(true);
          }}
        />
      </ChipGroup>
      {isOpen && (
        <OptionPicker
          title={t('editor.fields.languages')}
          options={OPTIONS}
          selectedValues={tags}
          isMultiple
          onSelect={toggleTag}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
