import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import helmet from 'helmet';

export const WEB_ROOT = fileURLToPath(
  new URL('../../web/dist', import.meta.url),
);

const LOCAL = ["'self'", 'blob:', 'data:'];

const pageHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      // react-native-web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      fontSrc: LOCAL,
      imgSrc: LOCAL,
      mediaSrc: LOCAL,
      connectSrc: LOCAL,
      // Every address is relative, and loopback has no HTTPS to upgrade to.
      upgradeInsecureRequests: null,
    },
  },
  // A sign-in window has to reach its opener after visiting the ID service.
  crossOriginOpenerPolicy: false,
});

/** Serves the built app. Any path that does not name a file is one of its screens. */
export const browserApp = (root = WEB_ROOT) =>
  Router()
    .use(pageHeaders, express.static(root))
    .use((req, res, next) => {
      if (!['GET', 'HEAD'].includes(req.method) || extname(req.path)) {
        next();
        return;
      }
      res.sendFile('index.html', { root }, error => error && next());
    });
