export const upgradeRoutes = [
  {
    name: 'Upgrade',
    path: 'upgrade',
    tabName: 'Profile',
    isAlwaysDark: true,
    getComponent: () => require('./UpgradeScreen').UpgradeScreen,
  },
];
