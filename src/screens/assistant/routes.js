export const assistantRoutes = [
  {
    name: 'Assistant',
    path: 'assistant',
    tabIcon: 'chatbubble-ellipses',
    getComponent: () => require('./AssistantScreen').AssistantScreen,
  },
];
