export default {
  configure: jest.fn(async () => {}),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
};
