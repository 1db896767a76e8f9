module.exports = {
  roots: ['src'],
  testTimeout: 30_000,
  transform: { '\\.ts$': '@swc/jest' },
};
