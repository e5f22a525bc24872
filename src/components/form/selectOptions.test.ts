import { searchOptions } from './selectOptions';

const options = [
  { value: 'Africa/Sao_Tome', label: 'São Tomé', description: 'Greenwich Mean Time' },
  { value: 'Asia/Ho_Chi_Minh', label: 'Ho Chi Minh, Vietnam', keywords: 'Asia/Saigon' },
  { value: 'Africa/Lome', label: 'Lomé, Togo' },
  { value: 'Asia/Tokyo', label: 'Tokyo, Japan' },
];

test.each([
  ['SAO tome', ['Africa/Sao_Tome']],
  ['greenwich', ['Africa/Sao_Tome']],
  ['saigon', ['Asia/Ho_Chi_Minh']],
  ['to', ['Asia/Tokyo', 'Africa/Sao_Tome', 'Africa/Lome']],
])('"%s" finds %j', (searchText, expectedValues) => {
  expect(searchOptions(options, searchText).map(({ value }) => value)).toEqual(expectedValues);
});
