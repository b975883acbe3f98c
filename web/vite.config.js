import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

export default defineConfig({
  plugins: [rnw()],
  build: {
    // One bundle, so that a page that is open keeps working without a network.
    chunkSizeWarningLimit: 5000,
    rolldownOptions: {
      // Reanimated's "worklet" directives mean nothing in a browser.
      onLog: (level, log, report) =>
        log.code === 'MODULE_LEVEL_DIRECTIVE' || report(level, log),
    },
  },
});
