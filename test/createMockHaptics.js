export function createMockHaptics() {
  return { playImpact: jest.fn(), playNotification: jest.fn(), playSelection: jest.fn() };
}
