export default {
  NETWORK_TYPE_ANY: 1,
  configure: jest.fn(async () => {}),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
};
