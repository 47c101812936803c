import { answer, answerParams } from "@campfern/common/schemas/answers";

import { saveAnswer } from "../../services/answers/answering.js";

export default async function answerRoutes(api, { ctx }) {
  api.put("/campsites/:id/answers/:fact", {
    config: { access: "poster" },
    schema: { summary: "Answer a question about a campsite", params: answerParams, body: answer },
    handler: ({ user, params, body }) => saveAnswer(ctx, user, { ...params, ...body }),
  });
}
