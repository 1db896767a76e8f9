module.exports = {
  transform: { '\\.ts$': '@swc/jest' },
  testEnvironment: './test/zoneEnvironment.js',
  testTimeout: 120_000,
};
