/** Builds the server and its commands into plain JavaScript, with the contract inlined. */
import { defineConfig } from 'vite';

const ENTRIES = ['server', 'migrate', 'places', 'feedback'];

export default defineConfig({
  ssr: { noExternal: ['@nearlands/contract'] },
  build: {
    ssr: true,
    target: 'node20',
    rolldownOptions: {
      input: ENTRIES.map(name => `${import.meta.dirname}/src/commands/${name}.ts`),
    },
  },
});
