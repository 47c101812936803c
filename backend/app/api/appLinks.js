const appleAssociation = ({ appleAppId }) => ({
  applinks: { details: [{ appIDs: [appleAppId], components: [{ "/": "/campsites/*" }] }] },
});

const androidStatements = ({ androidPackage, androidFingerprints }) => [
  {
    relation: ["delegate_permission/common.handle_all_urls"],
    target: {
      namespace: "android_app",
      package_name: androidPackage,
      sha256_cert_fingerprints: androidFingerprints,
    },
  },
];

/** The files by which iOS and Android check that the app may open this server's shared links. */
export function serveAppLinks(app, settings) {
  if (settings.appleAppId) {
    app.get("/.well-known/apple-app-site-association", async () => appleAssociation(settings));
  }
  if (settings.androidFingerprints) {
    app.get("/.well-known/assetlinks.json", async () => androidStatements(settings));
  }
}
