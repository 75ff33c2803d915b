const LINE_BREAKS = / ?[\n\v\f\r\u0085\u2028\u2029][\s\u0085]*/g;
const BLANKS = /[\0-\t\x0e- \x7f-\x84\x86-\x9f]+/g;
const UNTIDY = /[\0-\x1f\x7f-\x9f\u2028\u2029]| {2}/;

/** Single spaces, and single line feeds where lines were typed. */
export const asParagraphs = (text: string) =>
  (UNTIDY.test(text) ? text.replace(BLANKS, ' ').replace(LINE_BREAKS, '\n') : text).trim();

export const asOneLine = (text: string) => asParagraphs(text).replaceAll('\n', ' ');
