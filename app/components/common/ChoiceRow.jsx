import { useState } from 'react';

import ChipSheet from './ChipSheet';
import QuestionRow from './QuestionRow';

/** A QuestionRow that shows `value` and opens a ChipSheet, which takes the other props, to change it. */
export default function ChoiceRow({ question, placeholder, groups, value, onChange, ...sheet }) {
  const [open, setOpen] = useState(false);
  const chosen = [value].flat();
  const answer = groups
    .flatMap(({ options }) => options)
    .filter((option) => chosen.includes(option.value))
    .map(({ label }) => label)
    .join(', ');

  return (
    <>
      <QuestionRow
        question={question}
        answer={answer}
        placeholder={placeholder}
        onPress={() => setOpen(true)}
      />
      <ChipSheet
        visible={open}
        title={question}
        groups={groups}
        value={value}
        onSave={onChange}
        onClose={() => setOpen(false)}
        {...sheet}
      />
    </>
  );
}
