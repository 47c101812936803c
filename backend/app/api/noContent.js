/** Makes a handler that answers 204 once `act(request)` is done. */
export const noContent = (act) => async (request, reply) => {
  await act(request);
  return reply.code(204).send();
};
