/** The strokes of the mark, a capnography wave in a shield. */
export const logo = {
  viewBox: '0 0 48 48',
  strokeWidth: 3.2,
  path: 'M24 4.5 40.5 10v13c0 10-6.8 17-16.5 20.5C14.3 40 7.5 33 7.5 23V10z M14 28.5h4.5l2-9 7.5-1.8 1.5 10.8H34',
} as const;
