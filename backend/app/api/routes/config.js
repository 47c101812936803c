export default async function configRoutes(api, { ctx }) {
  api.get("/config", {
    config: { access: "public" },
    schema: { summary: "What the app needs to know of how this server is set up" },
    handler: async () => ({
      contactEmail: ctx.settings.contactEmail,
      translatesOnline: Boolean(ctx.translator),
      translateLink: ctx.settings.translateLink,
    }),
  });
}
