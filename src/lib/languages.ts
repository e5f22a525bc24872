import languages from '@/constants/languages.gen.json';

/** "Spanish" for `es`. A tag that the table lacks, such as `es-MX`, takes the name of its base language. */
export function getLanguageName(tag: string): string {
  const baseTag = tag.split('-')[0]?.toLowerCase();
  return languages.find((language) => language.tag === baseTag)?.name ?? tag;
}
