import { foldText, matchesSearch } from '@/lib/text';

export interface SelectOption {
  value: string;
  label: string;
  description?: string;
  /** Further text that finds the option without being shown. */
  keywords?: string;
}

/** The options that match searchText, those whose label or value starts with it first. */
export function searchOptions(options: SelectOption[], searchText: string): SelectOption[] {
  if (searchText === '') return options;
  const prefix = foldText(searchText);
  const matches = options.filter(({ label, description, keywords }) =>
    matchesSearch([label, description, keywords].join(' '), searchText),
  );
  return moveToFront(matches, ({ label, value }) => [label, value].some((text) => foldText(text).startsWith(prefix)));
}

export function moveToFront(options: SelectOption[], predicate: (option: SelectOption) => boolean): SelectOption[] {
  return [...options.filter(predicate), ...options.filter((option) => !predicate(option))];
}
