/** The racket mark, as stroked paths in a 100 × 100 box. The app and its icons both draw it. */
export const LOGO_TRANSFORM = 'translate(-3 3) rotate(40 50 50)';

export const LOGO_PATHS = [
  {
    name: 'strings',
    d: 'M38 8.7V55.3M46 5.4V58.6M54 5.4V58.6M62 8.7V55.3M32.5 14H67.5M28 23H72M27 32H73M28 41H72M32.5 50H67.5',
    strokeWidth: 1.4,
    opacity: 0.6,
  },
  { name: 'head', d: 'M50 4a23.5 28 0 1 1 0 56a23.5 28 0 1 1 0-56', strokeWidth: 4.5, opacity: 1 },
  { name: 'throat', d: 'M36 55L50 78L64 55', strokeWidth: 3.5, opacity: 1 },
  { name: 'grip', d: 'M50 80V99', strokeWidth: 7.5, opacity: 1 },
];
