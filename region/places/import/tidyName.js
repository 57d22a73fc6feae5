/** A name from a source file, without odd spaces or the control characters that no trip can store. */
export const tidyName = (name) =>
  name
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
