const nodeProject = (name) => ({
  displayName: name,
  rootDir: name,
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  transform: {
    '\\.m?[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  // These ship only as ES modules.
  transformIgnorePatterns: ['/node_modules/(?!jose|oauth2-mock-server|is-plain-obj)'],
});

const phoneProject = (platform) => ({
  displayName: platform,
  rootDir: 'app',
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/support/nativeModules.ts'],
});

module.exports = {
  testTimeout: 90_000,
  projects: [...['core', 'server', 'dev'].map(nodeProject), ...['android', 'ios'].map(phoneProject)],
};
