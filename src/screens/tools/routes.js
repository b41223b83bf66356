export const toolRoutes = [
  {
    name: 'Tools',
    path: 'tools',
    tabIcon: 'speedometer',
    getComponent: () => require('./ToolsScreen').ToolsScreen,
  },
];
