import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'src/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', baseUrl: false, throwOnError: true },
    '@hey-api/typescript',
    '@hey-api/sdk',
    '@tanstack/react-query',
    // Request bodies only: forms take their limits from these schemas.
    { name: 'zod', definitions: true, requests: false, responses: false },
  ],
});
