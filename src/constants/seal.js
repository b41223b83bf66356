/** The demitasse seal in a 100 × 100 box, shared by the app, the PDF and the icon generator. */
export const SEAL_PATHS = [
  { d: 'M50 2a48 48 0 1 0 .01 0z', strokeWidth: 2 },
  { d: 'M50 9a41 41 0 1 0 .01 0z', strokeWidth: 1.8, strokeDasharray: '0.1 4.5' },
  { d: 'M31 46h33v7c0 9-6.5 15-16.5 15S31 62 31 53z' },
  { d: 'M64 49.5h2.5a5.5 5.5 0 0 1 0 11H61', strokeWidth: 3 },
  { d: 'M31 73h37', strokeWidth: 3 },
  { d: 'M42.5 40c-4-4.5 3.5-7 0-12.5M52.5 40c-4-4.5 3.5-7 0-12.5', strokeWidth: 2.6 },
];
