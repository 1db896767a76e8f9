module.exports = {
  roots: ['src'],
  transform: { '\\.ts$': '@swc/jest' },
};
