import path from 'node:path';

/** Where `npm run build` puts the guest page. */
export const GUEST_PAGE_DIRECTORY = path.join(__dirname, '../../guest/dist');
