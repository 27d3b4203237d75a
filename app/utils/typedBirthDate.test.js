import { readBirthDate } from './typedBirthDate';

const NOW = Date.parse('2030-06-15T12:00:00Z');
const read = (day, month, year) => readBirthDate({ day, month, year }, NOW);

test.each([
  ['7', '4', '1992'],
  [' 07', '04 ', ' 1992 '],
  ['٧', '٤', '١٩٩٢'],
  ['７', '４', '１９９２'],
])('%p %p %p is 7 April 1992', (...typed) => {
  expect(read(...typed)).toEqual({ birthDate: '1992-04-07', refusal: null });
});

test.each([
  ['15', '6', '2012', null],
  ['16', '6', '2012', 'underage'],
  ['29', '2', '1993', 'birth_date_invalid'],
  ['4', '27', '1992', 'birth_date_invalid'],
  ['1', '1', '2031', 'birth_date_future'],
  ['7', '4', '92', 'birth_year_digits'],
  ['7', 'April', '1992', 'birth_date_digits'],
])('%p %p %p gives the refusal %p', (day, month, year, refusal) => {
  expect(read(day, month, year).refusal).toBe(refusal);
});
