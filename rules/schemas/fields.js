// Building blocks for the schemas. A schema's message is a code from refusals.js.
import { array, number, string } from 'yup';

import { textLength } from '../limits.js';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const isUnstorable = (character) =>
  character === '\0' || (character.length === 1 && character >= '\ud800' && character <= '\udfff');

export const isUuid = (text) => UUID.test(text);

export const uuid = () => string().lowercase().required().matches(UUID);

export const text = ({ min = 0, max }, lengthCode) =>
  string()
    .typeError(lengthCode)
    .trim()
    .test('length', lengthCode, (value) => {
      const length = textLength(value ?? '');
      return length >= min && length <= max;
    })
    .test('storable', 'text_invalid', (value) => !Array.from(value ?? '').some(isUnstorable));

export const choice = (options, code) =>
  string().typeError(code).required(code).oneOf(options, code);

export const distinct = (item) =>
  array(item).transform((items) => (Array.isArray(items) ? [...new Set(items)] : items));

export const choices = (options) => distinct(choice(options, 'choice_unknown'));

export const wholeNumber = ({ min, max }, code) =>
  number().typeError(code).integer(code).min(min, code).max(max, code);
