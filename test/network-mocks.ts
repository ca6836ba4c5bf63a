// A screen imports these modules before `renderScreen` runs, so every test file
// replaces them up front. `jest.unmock` restores one.
jest.mock('socket.io-client', () => ({ io: jest.fn() }));

jest.mock('@/core/api/api-client', () => ({
  ...jest.requireActual('@/core/api/api-client'),
  createApiClient: jest.fn(),
}));
