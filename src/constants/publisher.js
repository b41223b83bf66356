/** Settings that the publisher confirms before each release. See docs/releasing.md. */
export const PUBLISHER = {
  issuerName: 'Demitasse Barista School',
  examEmailAddress: 'exams@demitasse.example',
  productIds: {
    monthly: 'demitasse.pro.monthly',
    yearly: 'demitasse.pro.yearly',
  },
};
