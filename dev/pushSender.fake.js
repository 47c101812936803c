/** Reaches no phone. It keeps what it was given in `sent`. */
export function createFakePushSender() {
  const sent = [];
  return {
    sent,
    async send(push) {
      sent.push(push);
      return { isDead: false };
    },
  };
}
