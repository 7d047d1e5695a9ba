export const scanner = {
  modes: { scan: 'Scan', type: 'Type' },
  denied: 'Wimpel may not use the camera. Allow it in the settings, or type the code.',
};
