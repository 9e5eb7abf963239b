import {Router, type Request} from 'express';
import {PROJECT_ID} from '../project';
import {localServer} from '../stack/localServer';
import {originOf} from '../stack/ports';
import {shelfPath, shelve} from './mediaShelf';

async function isOwner(request: Request, id: string): Promise<boolean> {
  const {auth, db} = localServer();
  const {uid} = await auth.verifyIdToken(
    request.headers.authorization?.replace('Bearer ', '') ?? '',
  );
  return (await db.collection('files').doc(encodeURIComponent(id)).get()).get('ownerUid') === uid;
}

/** Reads the file's record as the caller, so that the security rules decide. */
async function readableType(request: Request, id: string): Promise<string | undefined> {
  const address = `${originOf('firestore')}/v1/projects/${PROJECT_ID}/databases/(default)/documents/files/${encodeURIComponent(id)}`;
  const answer = await fetch(address, {
    headers: {authorization: request.headers.authorization ?? '', connection: 'close'},
  });
  return answer.ok ? (await answer.json()).fields.type.stringValue : undefined;
}

export const mediaRoutes = (): Router =>
  Router()
    .put('/media/:id', async (request, response) => {
      const chunks: Buffer[] = [];
      let missing = Number(request.headers['content-length']);
      const half = missing / 2;
      try {
        for await (const chunk of request) {
          chunks.push(chunk);
          missing -= chunk.length;
          if (missing <= half && response.locals.cutHalfway) return response.locals.cutHalfway();
        }
      } catch {
        // The phone went away in mid-upload, and nothing is kept.
        return;
      }
      if (!(await isOwner(request, request.params.id))) return void response.sendStatus(403);
      await shelve(request.params.id, Buffer.concat(chunks));
      response.sendStatus(204);
    })
    .get('/media/:id', async (request, response) => {
      const type = await readableType(request, request.params.id);
      if (!type) return void response.sendStatus(403);
      response
        .type(type)
        .set('cache-control', 'no-store')
        .sendFile(shelfPath(request.params.id), {dotfiles: 'allow'}, error => {
          if (error && !response.headersSent) response.sendStatus(404);
        });
    });
