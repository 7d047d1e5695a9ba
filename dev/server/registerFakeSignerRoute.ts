import type { HttpApp } from '@wimpel/server/http/createHttpApp';
import { z } from 'zod';
import { FAKE_SIGNER_MODES, type FakeFiscalSigner } from '../fakes/FakeFiscalSigner';

/** Switches the fake fiscal module of a running dev server. */
export function registerFakeSignerRoute(app: HttpApp, signer: FakeFiscalSigner): void {
  const params = z.object({ mode: z.enum(FAKE_SIGNER_MODES) });
  app.put('/dev/fiscal/:mode', { config: { access: 'public' }, schema: { params } }, (request) => {
    signer.mode = request.params.mode;
    return request.params;
  });
}
