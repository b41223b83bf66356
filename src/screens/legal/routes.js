export const legalRoutes = [
  {
    name: 'Terms',
    path: 'terms',
    tabName: 'Profile',
    getComponent: () => require('./DocumentScreens').TermsScreen,
  },
  {
    name: 'Privacy',
    path: 'privacy',
    tabName: 'Profile',
    getComponent: () => require('./DocumentScreens').PrivacyScreen,
  },
  {
    name: 'Credits',
    path: 'credits',
    tabName: 'Profile',
    getComponent: () => require('./CreditsScreen').CreditsScreen,
  },
];
