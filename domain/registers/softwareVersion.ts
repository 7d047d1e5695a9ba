/** The app's version, which each shift stores for the tax audit export. A test keeps it equal to `app.json`. */
export const SOFTWARE_VERSION = '1.0.1';
