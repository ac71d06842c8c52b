module.exports = {
  dropline: {
    input: 'server/openapi.json',
    output: {
      target: 'src/services/api/generated/endpoints.ts',
      mode: 'split',
      client: 'axios-functions',
      clean: true,
      override: {
        mutator: { path: 'src/services/api/client.ts', name: 'sendRequest' },
      },
    },
  },
};
