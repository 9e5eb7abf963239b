import {once} from 'node:events';
import {createServer, type Server} from 'node:http';
import express, {type RequestHandler} from 'express';
import {createApi} from '../gateway/api';
import {createLinks} from '../gateway/links';
import {HOST} from '../project';
import type {OnExit} from './lifecycle';
import {ports} from './ports';
import {requireFreePorts} from './prerequisites';
import {PAGES, viteConfig} from './viteConfig';

/** How the pages are served: live from source, or built as a release is. */
export type Pages = (phoneServer: Server, onExit: OnExit) => Promise<RequestHandler>;

export const livePages: Pages = async (server, onExit) => {
  const {createServer: createVite} = await import('vite');
  const vite = await createVite({
    ...viteConfig('development'),
    server: {
      middlewareMode: true,
      hmr: {server, clientPort: ports.phone},
      watch: {ignored: ['**/build/**', '**/*.log']},
    },
  });
  onExit(() => vite.close());
  return vite.middlewares;
};

/** Each page is built alone, so that the phone app is one bundle, as it is on a phone. */
export const builtPages =
  (pages: string[] = Object.values(PAGES)): Pages =>
  async () => {
    const {build} = await import('vite');
    const outDir = `build/pages-${ports.phone}`;
    for (const [index, input] of pages.entries()) {
      await build({
        ...viteConfig('production'),
        build: {
          outDir,
          emptyOutDir: index === 0,
          reportCompressedSize: false,
          rolldownOptions: {input},
        },
      });
    }
    return express.static(outDir, {immutable: true, maxAge: '1d'});
  };

const showing =
  (pageAt: (path: string) => string | undefined): RequestHandler =>
  (request, _response, next) => {
    const page = request.headers.accept?.includes('text/html') && pageAt(request.path);
    if (page) request.url = request.originalUrl = `/${page}`;
    next();
  };

/** Serves the phone and the panel, each with the whole backend on its own origin. */
export async function startWeb(onExit: OnExit, pages?: Pages): Promise<void> {
  await requireFreePorts([ports.phone, ports.panel]);
  const api = createApi();
  const phone = express().use(createLinks(), api);
  const panel = express().use(api);
  const servers = {phone: createServer(phone), panel: createServer(panel)};

  if (pages) {
    const serve = await pages(servers.phone, onExit);
    const phonePages: Record<string, string> = {'/': PAGES.dev, '/app': PAGES.app};
    phone.use(
      showing(path => phonePages[path]),
      serve,
    );
    panel.use(
      showing(() => PAGES.panel),
      serve,
    );
  }
  for (const name of ['phone', 'panel'] as const) {
    const server = servers[name];
    await once(server.listen(ports[name], HOST), 'listening');
    onExit(() => server.close().closeAllConnections());
  }
}
