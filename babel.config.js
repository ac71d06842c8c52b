module.exports = api => {
  if (api.env('production') && !process.env.DROPLINE_API_URL?.startsWith('https://')) {
    throw new Error('A release bundle needs DROPLINE_API_URL, the https address of the server');
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-inline-environment-variables', { include: ['DROPLINE_API_URL', 'API_PORT'] }],
      // zod uses `export * as`, which the React Native preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      // The worklets plugin must be last.
      'react-native-worklets/plugin',
    ],
  };
};
