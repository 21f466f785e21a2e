export const JOINED_WRITING_ADVICE =
  'Words in joined-up handwriting may have been missed. Try another word from the same notes.';
