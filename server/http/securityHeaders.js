/** Where we depart from Helmet's defaults. */
export const SECURITY_HEADERS = {
  contentSecurityPolicy: {
    directives: {
      'font-src': ["'self'", 'data:'],
      'style-src': ["'self'", "'unsafe-inline'"],
      // The app is also opened over plain HTTP on a local network.
      'upgrade-insecure-requests': null,
    },
  },
  // There, browsers refuse these two with an error.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  // Any page may draw our tiles, as it may read our JSON.
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  // The operator's other hosts are not ours to bind.
  strictTransportSecurity: { includeSubDomains: false },
};
